import { createRoot } from 'react-dom/client';
import { TEST_LOGINS } from '../seed/testLogins';
import { loadDeviceFaults, type DeviceFault, type PreviewControls } from './previewControls';

const FAULT_LABELS: Record<DeviceFault, string> = {
  offline: 'Go offline',
  biometrics: 'Fail biometric prompts',
  bluetooth: 'Deny Bluetooth',
  camera: 'Deny the camera',
  location: 'Deny location',
  notifications: 'Deny notifications',
};

function getPreviewControls(): PreviewControls | undefined {
  return document.querySelector('iframe')?.contentWindow?.previewControls;
}

function Panel() {
  return (
    <>
      <h1>Dukanike preview</h1>
      <small>Each browser tab is a separate phone.</small>
      <h2>Test logins</h2>
      {Object.entries(TEST_LOGINS).map(([loginName, login]) => (
        <button key={loginName} onClick={() => getPreviewControls()?.signIn(login)}>
          {login.name}
          <small>{login.roles.join(', ')}</small>
        </button>
      ))}
      <h2>Device</h2>
      {(Object.keys(FAULT_LABELS) as DeviceFault[]).map(fault => (
        <label key={fault}>
          <input
            type="checkbox"
            defaultChecked={loadDeviceFaults().includes(fault)}
            onChange={event => getPreviewControls()?.setFault(fault, event.target.checked)}
          />{' '}
          {FAULT_LABELS[fault]}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          onChange={event => getPreviewControls()?.setRiding(event.target.checked)}
        />{' '}
        Ride to the next stop
      </label>
      <button onClick={() => location.reload()}>Restart the app</button>
    </>
  );
}

createRoot(document.getElementById('panel')!).render(<Panel />);
