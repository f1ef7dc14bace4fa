import type {
  CodeSignIn,
  IdentityProvider,
  ProfileChange,
  SignedIn,
  SocialSignIn,
  User,
} from '@certspar/core';
import { callApi } from './api';
import { sendRequest } from './http';

const post = <Reply>(path: string, data: object) =>
  sendRequest<Reply>({ method: 'POST', url: `/v1/auth/${path}`, data });

export const requestCode = (email: string) => post('codes', { email });
export const redeemCode = (signIn: CodeSignIn) => post<SignedIn>('sessions', signIn);
export const redeemIdToken = (signIn: SocialSignIn) => post<SignedIn>('social', signIn);
export const revokeSession = (refreshToken: string) => post('sign-out', { refreshToken });

export const fetchProviders = () =>
  sendRequest<{ items: IdentityProvider[] }>({ url: '/v1/auth/providers' });

export const fetchMe = () => callApi<User>({ url: '/v1/me' });
export const patchMe = (data: ProfileChange) =>
  callApi<User>({ method: 'PATCH', url: '/v1/me', data });
export const deleteMe = () => callApi({ method: 'DELETE', url: '/v1/me' });
