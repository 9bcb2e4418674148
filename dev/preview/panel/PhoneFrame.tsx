import { useSyncExternalStore, type Ref } from 'react';
import { useStore } from 'zustand';
import { phoneState } from '../../stand-ins/browser/phone-state';

/** The bezel, and the margin around it. */
const SURROUND_PX = 64;
const SMALLEST_SCALE = 0.7;

function onResize(listener: () => void) {
  window.addEventListener('resize', listener);
  return () => window.removeEventListener('resize', listener);
}

interface Props {
  ref: Ref<HTMLIFrameElement>;
  scheme: string;
  width: number;
  height: number;
}

export function PhoneFrame({ ref, scheme, width, height }: Props) {
  const { wifi, mobileData } = useStore(phoneState);
  const scale = useSyncExternalStore(onResize, () =>
    Math.min(
      1,
      window.innerWidth / (width + SURROUND_PX),
      Math.max(SMALLEST_SCALE, window.innerHeight / (height + SURROUND_PX)),
    ),
  );

  return (
    <main className="phone-place" style={{ width: width * scale, height: height * scale }}>
      <div className="phone" style={{ width, height, transform: `scale(${scale})` }}>
        <iframe
          ref={ref}
          title="Phone"
          src={`phone.html?notch&scheme=${scheme}`}
          allow="autoplay; clipboard-write"
        />
        <div className="status-bar" aria-hidden>
          <span>9:41</span>
          <svg width="72" height="13" viewBox="0 0 72 13" fill="currentColor">
            <path
              opacity={mobileData ? 1 : 0.25}
              d="M0 8h3v4H0zM5 6h3v6H5zM10 3.5h3V12h-3zM15 1h3v11h-3z"
            />
            <path
              opacity={wifi ? 1 : 0.25}
              d="M32 12l-2.5-2.6a3.6 3.6 0 0 1 5 0zM26.7 6.7a7.5 7.5 0 0 1 10.6 0l-1.5 1.5a5.4 5.4 0 0 0-7.6 0zM24 4a11.3 11.3 0 0 1 16 0l-1.5 1.5a9.2 9.2 0 0 0-13 0z"
            />
            <rect
              x="46.5"
              y="1"
              width="22"
              height="11"
              rx="3.5"
              fill="none"
              stroke="currentColor"
              opacity="0.4"
            />
            <rect x="48.5" y="3" width="18" height="7" rx="2" />
            <path d="M70 4.5a2.2 2.2 0 0 1 0 4z" opacity="0.4" />
          </svg>
        </div>
        <div className="island" />
        <div className="home-bar" />
      </div>
    </main>
  );
}
