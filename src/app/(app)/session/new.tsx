export { AddSessionScreen as default } from '@/components/session/add-session-screen'
