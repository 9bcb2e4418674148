import { useStore } from 'zustand';
import type { DevPhone } from '../protocol';
import { Card, Problem } from './controls';
import { useTask } from './use-task';

function HandedText({ title, text }: { title: string; text: string }) {
  return (
    <div className="notice">
      <strong>{title}</strong>
      <code>{text}</code>
      {/^https?:\/\/\S+$/.test(text) && (
        <a href={text} target="_blank" rel="noreferrer">
          Open
        </a>
      )}
    </div>
  );
}

export function SystemCard({ phone }: { phone: DevPhone }) {
  const activity = useStore(phone.activity);
  const { progress, reminder, shared, sharedText, copiedText, backgroundScheduled } = activity;
  const { busy, problem, run } = useTask();

  return (
    <Card title="Background and notifications">
      <div className="row">
        {backgroundScheduled ? 'A run is scheduled' : 'No run is scheduled'}
        <button
          disabled={busy || !backgroundScheduled}
          onClick={() => run(() => phone.runInBackground())}
        >
          Run in background
        </button>
      </div>
      <Problem message={problem} />
      {!progress && !reminder && <p>No notifications.</p>}
      {progress && (
        <div className="notice">
          <strong>{progress.title}</strong>
          {progress.body}
          <progress value={progress.fraction} />
        </div>
      )}
      {reminder && (
        <div className="notice">
          <small>Not shown until {new Date(reminder.timeMs).toLocaleString()}</small>
          <strong>{reminder.title}</strong>
          {reminder.body}
        </div>
      )}
      {activity.screenKeptAwake && <div className="notice">The screen is kept awake.</div>}
      {shared.length > 0 && (
        <div className="notice">
          <strong>Share sheet</strong>
          {shared.map(({ name, url }) => (
            <a key={url} href={url} download={name}>
              {name}
            </a>
          ))}
        </div>
      )}
      {sharedText && <HandedText title="Share sheet" text={sharedText} />}
      {copiedText && <HandedText title="Clipboard" text={copiedText} />}
    </Card>
  );
}
