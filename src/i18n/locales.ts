import 'intl-pluralrules';
import moment from 'moment';

// Only month and weekday names are needed: every pattern is in src/utils/formatDate.ts.
moment.defineLocale('fr', {
  months:
    'janvier février mars avril mai juin juillet août septembre octobre novembre décembre'.split(
      ' ',
    ),
  monthsShort: 'janv. févr. mars avr. mai juin juil. août sept. oct. nov. déc.'.split(' '),
  weekdays: 'dimanche lundi mardi mercredi jeudi vendredi samedi'.split(' '),
  weekdaysShort: 'dim. lun. mar. mer. jeu. ven. sam.'.split(' '),
  weekdaysMin: 'di lu ma me je ve sa'.split(' '),
});
moment.defineLocale('rw', {
  months:
    'Mutarama Gashyantare Werurwe Mata Gicurasi Kamena Nyakanga Kanama Nzeri Ukwakira Ugushyingo Ukuboza'.split(
      ' ',
    ),
  monthsShort: 'Mut. Gas. Wer. Mat. Gic. Kam. Nya. Kan. Nze. Ukw. Ugu. Uku.'.split(' '),
  weekdays:
    'Ku cyumweru,Kuwa mbere,Kuwa kabiri,Kuwa gatatu,Kuwa kane,Kuwa gatanu,Kuwa gatandatu'.split(
      ',',
    ),
  weekdaysShort: 'Cyu. Mbe. Kab. Gtu. Kan. Gnu. Gnd.'.split(' '),
  weekdaysMin: 'Cyu Mbe Kab Gtu Kan Gnu Gnd'.split(' '),
});
// defineLocale also selects the locale globally.
moment.locale('en');

// CLDR has no plural rules for rw, so Intl would use the device's. Kinyarwanda has English's: one, other.
class PluralRulesWithKinyarwanda extends Intl.PluralRules {
  constructor(locale?: string | string[], options?: Intl.PluralRulesOptions) {
    super(locale === 'rw' ? 'en' : locale, options);
  }
}
Object.assign(Intl, { PluralRules: PluralRulesWithKinyarwanda });
