import { isFreezeUsed, liveStreak, mondayOf, shiftDate, type StudyOverview } from '@certspar/core';
import { StyleSheet, View } from 'react-native';
import { theme } from '../../constants/theme';
import { counted } from '../../utils/wording';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import Row from '../Row';
import Rule from '../Rule';
import Stack from '../Stack';

interface Props {
  overview: StudyOverview;
}

export default function StreakCard({ overview }: Props) {
  const { today, studyDates } = overview;
  const streak = liveStreak(overview, today);
  const isUsed = isFreezeUsed(overview, today);
  const freeze = isUsed ? 'Freeze used.' : 'Freeze ready.';
  const freezeDetail = isUsed ? 'A new one comes on Monday.' : 'Covers one missed day a week.';
  const week = `Studied ${counted(studyDates.length, 'day')} this week.`;

  return (
    <Card
      aria-label={`${streak} day streak. ${week} ${freeze} ${freezeDetail}`}
      style={styles.card}
    >
      <Row wrap gap="md" justify="space-between">
        <Row>
          <Icon name="flame" size={30} tone={streak > 0 ? 'caution' : 'faint'} />
          <Stack>
            <AppText variant="figureLarge">{streak}</AppText>
            <AppText variant="small" tone="soft">
              day streak
            </AppText>
          </Stack>
        </Row>
        <View style={styles.week}>
          {[...'MTWTFSS'].map((initial, offset) => {
            const date = shiftDate(mondayOf(today), offset);
            const isStudied = studyDates.includes(date);
            return (
              <Stack key={date} gap="xs" grow align="center">
                <AppText
                  variant="tab"
                  tone={date === today ? 'text' : 'faint'}
                  maxFontSizeMultiplier={theme.growth.display}
                >
                  {initial}
                </AppText>
                <View
                  style={[styles.day, date === today && styles.today, isStudied && styles.studied]}
                >
                  {isStudied && <Icon name="checkmark" size={14} tone="onHue" />}
                </View>
              </Stack>
            );
          })}
        </View>
      </Row>
      <Rule />
      <Row>
        <Icon name="snow" size={16} tone={isUsed ? 'faint' : 'accent'} />
        <AppText variant="small" tone="soft" grow>
          <AppText variant="smallStrong">{freeze}</AppText> {freezeDetail}
        </AppText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: theme.space.md },
  week: { flexDirection: 'row', flexGrow: 1, flexBasis: 132, maxWidth: 200, gap: 2 },
  day: {
    width: '100%',
    maxWidth: 24,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.colors.outline,
    borderRadius: theme.radius.full,
    backgroundColor: theme.colors.inset,
  },
  today: { borderWidth: 2, borderColor: theme.colors.caution },
  studied: { borderWidth: 0, backgroundColor: theme.colors.caution },
});
