export const scripts = ['simplified', 'traditional'] as const;

export type Script = (typeof scripts)[number];
