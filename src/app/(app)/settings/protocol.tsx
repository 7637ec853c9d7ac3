export { ProtocolScreen as default } from '@/components/settings/protocol-screen'
