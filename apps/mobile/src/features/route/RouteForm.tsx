import type { RouteTest } from '@hearthroll/client';
import { hasErrorCode, tidyRouteUrl, type Route, type RouteStatus } from '@hearthroll/contracts';
import { useMutation } from '@tanstack/react-query';
import { attempt } from 'es-toolkit';
import Globe from 'lucide-react-native/icons/globe';
import House from 'lucide-react-native/icons/house';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Server from 'lucide-react-native/icons/server';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceRow, Notice, Row, Section, Text, TextField } from '../../components';
import { describeError } from '../../i18n';
import { useAccountServices } from '../../services';

const ICONS = { home: House, relay: RadioTower, tunnel: Globe, customRelay: Server };
const ROUTES = Object.keys(ICONS) as Route[];

function TestResult({ route, fault, isUndone }: RouteTest & { route: Route }) {
  const { t } = useTranslation();
  if (!fault) {
    const message = t(route === 'home' ? 'route.passedAtHome' : 'route.passedAway');
    return <Notice tone="success" title={t('route.passed')} message={message} />;
  }
  const title = t(isUndone ? 'route.undone' : 'route.failed');
  return <Notice tone="danger" title={title} message={t(`route.faults.${fault}`)} />;
}

interface RouteFormProps {
  status: RouteStatus;
  onChanged: () => Promise<unknown>;
  /** The way on. It is held back while a choice is unsaved, which it would seem to save. */
  next: ReactNode;
}

/** The owner picks a route here. Anyone can test it. */
export function RouteForm({ status, onChanged, next }: RouteFormProps) {
  const { t } = useTranslation();
  const { routes, account } = useAccountServices().session;
  const isOwner = account.role === 'owner';
  const [picked, setPicked] = useState<Route>();
  const [typed, setTyped] = useState<Partial<Record<Route, string>>>({});

  const route = picked ?? status.route;
  const takesUrl = route === 'tunnel' || route === 'customRelay';
  const url = typed[route] ?? (route === status.route ? status.routeUrl : null) ?? '';
  const [, tidyUrl] = attempt(() => tidyRouteUrl(url));
  const isChanged = route !== status.route || (takesUrl && tidyUrl !== status.routeUrl);

  const test = useMutation({
    // The owner's test repeats the choice, which also makes the device try again at once.
    mutationFn: () =>
      isOwner ? routes.choose({ route, routeUrl: takesUrl ? url : null }) : routes.test(),
    onSuccess: ({ isUndone }) => (isUndone ? undefined : onChanged()),
  });
  const submit = () => void (test.isPending || test.mutate());
  const isUrlWrong = hasErrorCode(test.error, 'ROUTE_URL_INVALID');

  const isUnset = (each: Route) => each === 'relay' && status.developerRelayUrl === null;
  const rowOf = (each: Route) => ({
    icon: ICONS[each],
    title: t(`route.choices.${each}.title`),
    subtitle: isUnset(each) ? t('route.faults.relayNotSet') : t(`route.choices.${each}.line`),
  });

  return (
    <>
      <Section title={t('route.fromOutside')} footer={isOwner ? undefined : t('route.ownerOnly')}>
        {isOwner ? (
          ROUTES.map((each) =>
            isUnset(each) ? (
              <Row key={each} {...rowOf(each)} tone="neutral" />
            ) : (
              <ChoiceRow
                key={each}
                {...rowOf(each)}
                role="radio"
                checked={each === route}
                disabled={test.isPending}
                onPress={() => {
                  setPicked(each);
                  test.reset();
                }}
              />
            ),
          )
        ) : (
          <Row {...rowOf(route)} />
        )}
      </Section>
      {takesUrl && (
        <Card>
          {isOwner ? (
            <TextField
              label={t(`route.choices.${route}.label`)}
              hint={t(`route.choices.${route}.hint`, { port: String(status.tunnelPort) })}
              error={isUrlWrong ? describeError(test.error) : undefined}
              value={url}
              onChangeText={(text) => {
                setTyped({ ...typed, [route]: text });
                test.reset();
              }}
              readOnly={test.isPending}
              placeholder="https://"
              inputMode="url"
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="go"
              onSubmitEditing={submit}
            />
          ) : (
            <Text selectable>{url}</Text>
          )}
          {route === 'tunnel' && <Notice tone="warning" message={t('route.proxyReads')} />}
        </Card>
      )}
      {test.data && <TestResult route={route} {...test.data} />}
      {test.error && !isUrlWrong && (
        <Notice tone="danger" title={t('route.failed')} message={describeError(test.error)} />
      )}
      <Button
        label={t(isChanged ? 'route.saveAndTest' : 'route.test')}
        variant={isChanged ? 'primary' : 'secondary'}
        busy={test.isPending}
        onPress={submit}
      />
      {!isChanged && next}
    </>
  );
}
