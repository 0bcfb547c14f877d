/** What Metro resolves a binary asset to. */
export default 1;
