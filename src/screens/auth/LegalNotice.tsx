import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { useOpenLegalLink } from '../../hooks/useOpenLegalLink';

export function LegalNotice() {
  const openLegalLink = useOpenLegalLink();

  return (
    <View>
      <AppText variant="small" color="secondaryText" align="center">
        By creating an account, you agree to the terms of use and acknowledge the privacy policy.
      </AppText>
      <View style={styles.links}>
        <Button
          variant="plain"
          size="compact"
          label="Terms of use"
          onPress={() => openLegalLink('termsUrl')}
        />
        <Button
          variant="plain"
          size="compact"
          label="Privacy policy"
          onPress={() => openLegalLink('privacyPolicyUrl')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
