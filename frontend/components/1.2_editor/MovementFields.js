import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import parseLineAmount from '../../../domain/input/parseLineAmount';
import describeLineRounds from '../../../domain/workouts/describeLineRounds';
import getLineUnit from '../../../domain/workouts/form/getLineUnit';
import formatQuantity from '../../../domain/workouts/formatQuantity';
import layout from '../../theme/layout';
import { colors } from '../../theme/tokens';
import AppText from '../common/AppText';
import FieldMessage from '../common/FieldMessage';
import IconButton from '../common/IconButton';
import Input from '../common/Input';
import MovementSuggestions from './MovementSuggestions';
import UnitPicker from './UnitPicker';
import useUnitReset from './useUnitReset';

function Cell({ label, flex = 1, children }) {
    return (
        <View style={[styles.cell, { flex }]}>
            <AppText variant="caption" color="textSecondary" align="center" numberOfLines={1}>
                {label}
            </AppText>
            {children}
        </View>
    );
}

// A scheme such as "0-50-0-0" is hard to read, and too long for its field.
function describeSkippedRounds(amountText, unit) {
    const amount = parseLineAmount(amountText, unit);
    const rounds = amount?.quantity > 0 && describeLineRounds(amount);
    return rounds ? `${rounds}: ${formatQuantity(amount)}. A 0 skips that round.` : undefined;
}

const useLineField = (control, index, field) =>
    useController({ control, name: `lines.${index}.${field}` });

export default function MovementFields({ form, index, lineCount, loadUnit, onMove, onRemove }) {
    const { control, setFocus } = form;
    const name = useLineField(control, index, 'name');
    const amount = useLineField(control, index, 'amount');
    const unit = useLineField(control, index, 'unit');
    const load = useLineField(control, index, 'load');
    const altLoad = useLineField(control, index, 'altLoad');
    // Hiding on blur would remove a suggestion before its tap completes.
    const [showsSuggestions, setShowsSuggestions] = useState(false);
    useUnitReset(name.field.value, () => unit.field.onChange(null));
    const lineUnit = getLineUnit({
        name: name.field.value,
        amount: amount.field.value,
        unit: unit.field.value,
    });
    const position = index + 1;
    const cellProps = {
        style: styles.cellInput,
        autoComplete: 'off',
        onFocus: () => setShowsSuggestions(false),
    };
    const focusAmount = () => setFocus(amount.field.name);

    function applySuggestion(suggestion) {
        name.field.onChange(suggestion.name);
        if (amount.field.value === '') unit.field.onChange(null);
        if (suggestion.loads && load.field.value === '') {
            load.field.onChange(String(suggestion.loads[loadUnit][0]));
            altLoad.field.onChange(String(suggestion.loads[loadUnit][1]));
        }
        focusAmount();
    }

    return (
        <View style={styles.line}>
            <View style={styles.header}>
                <AppText
                    variant="strong"
                    color="action"
                    style={layout.fill}
                >{`Movement ${position}`}</AppText>
                <IconButton
                    icon={ArrowUp}
                    label={`Move movement ${position} up`}
                    color="textSecondary"
                    disabled={index === 0}
                    onPress={() => onMove(-1)}
                />
                <IconButton
                    icon={ArrowDown}
                    label={`Move movement ${position} down`}
                    color="textSecondary"
                    disabled={position === lineCount}
                    onPress={() => onMove(1)}
                />
                <IconButton
                    icon={X}
                    label={`Remove movement ${position}`}
                    color="textSecondary"
                    disabled={lineCount === 1}
                    onPress={onRemove}
                />
            </View>
            <Input
                controller={name}
                label={`Movement ${position} name`}
                placeholder="Burpees, row, thrusters…"
                autoComplete="off"
                autoCorrect={false}
                enterKeyHint="next"
                onFocus={() => setShowsSuggestions(true)}
                onSubmitEditing={focusAmount}
            />
            <FieldMessage error={name.fieldState.error?.message} />
            {showsSuggestions && (
                <MovementSuggestions text={name.field.value} onSelect={applySuggestion} />
            )}
            <View style={styles.cells}>
                <Cell label="Amount" flex={1.4}>
                    <Input
                        controller={amount}
                        label={`Movement ${position} amount`}
                        placeholder="15"
                        keyboardType="numbers-and-punctuation"
                        {...cellProps}
                    />
                </Cell>
                <Cell label="Unit">
                    <UnitPicker
                        label={`Movement ${position} unit`}
                        amountText={amount.field.value}
                        value={lineUnit}
                        onChange={unit.field.onChange}
                    />
                </Cell>
                <Cell label={`Load ${loadUnit}`}>
                    <Input
                        controller={load}
                        label={`Movement ${position} load`}
                        placeholder="–"
                        inputMode="decimal"
                        {...cellProps}
                    />
                </Cell>
                <Cell label="Lighter">
                    <Input
                        controller={altLoad}
                        label={`Movement ${position} lighter load`}
                        placeholder="–"
                        inputMode="decimal"
                        {...cellProps}
                    />
                </Cell>
            </View>
            <FieldMessage
                error={amount.fieldState.error?.message}
                hint={describeSkippedRounds(amount.field.value, lineUnit)}
            />
            {[load, altLoad].map(({ field, fieldState }) => (
                <FieldMessage key={field.name} error={fieldState.error?.message} />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { gap: 6, paddingBottom: 14, borderBottomWidth: 1, borderBottomColor: colors.divider },
    header: { flexDirection: 'row', alignItems: 'center', paddingLeft: 4, marginBottom: -6 },
    cells: { flexDirection: 'row', gap: 6 },
    cell: { gap: 2 },
    cellInput: { paddingHorizontal: 2, textAlign: 'center' },
});
