import type english from '../en/auditFixes';
import type { Translation } from '../translation';

export default {} satisfies Translation<typeof english>;
