title: {fr: Dek ngor, en: Dek ngor}
aliases: [lapena]
summary:
  fr: Purée de pois d’Angole sous un voile de karité, servie en pays acholi à la belle-famille.
  en: Puréed pigeon peas under a film of shea butter, served to the in-laws in Acholi country.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 85
festive: true
frequency: regional
occasions: [ceremony]
keeps: 3
freezes: true
starch: {side: rw-ibijumba, dish: {fr: Dek ngor, en: Dek ngor}, alternatives: [ug-kalo]}
art: {vessel: calabash, plating: beside, base: tubers cream, sauce: smooth tan gold}
ingredients:
  - 240 g pigeon_peas | cassés et décortiqués | split and hulled
  - 1.2 l water
  - 800 g sweet_potato for_starch | pelées | peeled
  - 2 tbsp tahini | à la place de l’odii, pâte de sésame grillé | in place of odii, roasted sesame paste
  - 2 tbsp shea_butter | alimentaire | food grade
  - salt
steps:
  - fr: Faites bouillir les pois d’Angole dans l’eau, 10 min à feu vif en écumant, puis 55 min doucement.
    en: Boil the pigeon peas in the water, hard for 10 min while skimming, then gently for 55 min.
  - fr: Pendant ce temps, cuisez les patates douces 30 min à la vapeur.
    en: Meanwhile, steam the sweet potatoes for 30 min.
    for_starch: true
  - fr: Fouettez les pois en purée parfaitement lisse, ajoutez le tahini et du sel, et laissez épaissir 8 min.
    en: Whisk the peas to a perfectly smooth purée, add the tahini and salt, and let it thicken for 8 min.
  - fr: Versez dans des bols et faites flotter dessus le beurre de karité fondu.
    en: Pour into bowls and float the melted shea butter on top.
