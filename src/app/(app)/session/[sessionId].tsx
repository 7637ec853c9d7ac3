export { EditSessionScreen as default } from '@/components/session/edit-session-screen'
