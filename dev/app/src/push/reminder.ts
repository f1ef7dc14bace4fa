export const REMINDER = {
  title: "Today's question is ready",
  body: 'It takes about a minute.',
  action: 'Answer now',
};
