<network-security-config>
    <!-- Metro serves HTTP: at localhost through adb reverse, and at 10.0.2.2 in the emulator. -->
    <domain-config cleartextTrafficPermitted="true">
        <domain includeSubdomains="false">localhost</domain>
        <domain includeSubdomains="false">10.0.2.2</domain>
    </domain-config>
    <!-- The developer installs the CA of the development server as a user certificate. -->
    <debug-overrides>
        <trust-anchors>
            <certificates src="user" />
        </trust-anchors>
    </debug-overrides>
</network-security-config>
