import { PLAN_ALLOWANCES } from '@certspar/core';
import { useNavigation } from '@react-navigation/native';
import { useLearner } from '../../hooks/useLearner';
import Pill from '../Pill';
import RowCard from '../RowCard';

/** The app's one ad, which promotes its own plan. Only Results draws it. */
export default function AdSlot() {
  const navigation = useNavigation();
  const { plan } = useLearner();
  if (!PLAN_ALLOWANCES[plan].hasAds) return null;
  return (
    <RowCard
      icon="infinite"
      hue="caution"
      title="Practise without limits"
      detail="Standard has no weekly limit and no ads."
      trailing={<Pill label="Ad" />}
      onPress={() => navigation.navigate('Plans')}
    />
  );
}
