export type Fetch = (input: Request | string, init?: RequestInit) => Promise<Response>;
