import type english from '../en/insights';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
