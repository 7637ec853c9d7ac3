export { EvidenceScreen as default } from '@/components/evidence/evidence-screen'
