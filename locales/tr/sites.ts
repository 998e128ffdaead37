import type english from '../en/sites';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
