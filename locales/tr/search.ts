import type english from '../en/search';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
