// What stands for the top of an account's files in routes, query keys and request paths.

export const ROOT_ID = 'root'
