import type english from '../en/legal';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
