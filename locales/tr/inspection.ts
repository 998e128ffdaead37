import type english from '../en/inspection';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
