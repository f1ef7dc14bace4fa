import type { NewComment, NewPost, Page, Post, PostComment } from '@certspar/core';
import { callApi } from '../api';

const pathOf = (postId: string) => `/v1/posts/${encodeURIComponent(postId)}`;

export const fetchPosts = (cursor?: string) =>
  callApi<Page<Post>>({ url: '/v1/posts', params: { cursor } });

export const fetchPost = (id: string) => callApi<Post>({ url: pathOf(id) });

export const createPost = (data: NewPost) =>
  callApi<Post>({ method: 'POST', url: '/v1/posts', data });

export const setLiked = (postId: string, liked: boolean) =>
  callApi<Post>({ method: liked ? 'PUT' : 'DELETE', url: `${pathOf(postId)}/like` });

export const fetchComments = (postId: string, cursor?: string) =>
  callApi<Page<PostComment>>({ url: `${pathOf(postId)}/comments`, params: { cursor } });

export const createComment = (postId: string, data: NewComment) =>
  callApi<PostComment>({ method: 'POST', url: `${pathOf(postId)}/comments`, data });
