import { render, screen, userEvent } from '@testing-library/react-native';
import App from '@/App';

/** Mounts the real app on a fresh install, waits for its first screen, and returns someone to use it. */
export async function renderApp() {
  render(<App />);
  await screen.findByRole('button', { name: 'Settings' });
  return userEvent.setup();
}
