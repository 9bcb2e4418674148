// For /etc/polkit-1/rules.d. Lets the server join a Wi-Fi network.
polkit.addRule(function (action, subject) {
  var allowed = [
    'org.freedesktop.NetworkManager.enable-disable-wifi',
    'org.freedesktop.NetworkManager.network-control',
    'org.freedesktop.NetworkManager.settings.modify.system',
    'org.freedesktop.NetworkManager.wifi.scan',
  ];
  if (subject.user === 'hearthroll' && allowed.indexOf(action.id) >= 0) return polkit.Result.YES;
});
