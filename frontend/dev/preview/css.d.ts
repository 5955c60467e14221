declare module '*.css';
declare module 'setimmediate';
