title: {fr: Kabeljou au beurre citronné, en: Kabeljou with lemon butter}
aliases: [kob]
summary:
  fr: Le maigre des pêcheurs de Henties Bay, poêlé le soir même avec des pommes de terre persillées.
  en: The kob landed by anglers at Henties Bay, pan-fried that evening with parsley potatoes.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: regional
keeps: 1
art: {vessel: plate, plating: beside, base: tubers yellow, toppings: [fish_steak, lime yellow], finish: herbs}
ingredients:
  - 900 g potato | en quartiers | quartered
  - 650 g white_fish_fillet | maigre, avec la peau | kob, skin on
  - 1 tbsp vegetable_oil
  - 45 g butter
  - 2 clove garlic | haché | chopped
  - 1 lemon
  - 3 tbsp parsley | haché | chopped
  - salt
steps:
  - fr: Mettez les pommes de terre à l’eau bouillante salée pour 18 min.
    en: Put the potatoes into boiling salted water for 18 min.
  - fr: Pendant ce temps, salez le poisson et cuisez-le dans l’huile 5 min sur la peau, puis 2 min de l’autre côté, jusqu’à ce qu’il soit nacré.
    en: Meanwhile, salt the fish and cook it in the oil for 5 min on the skin, then 2 min on the other side, until pearly.
  - fr: Retirez-le, faites mousser le beurre avec l’ail 1 min et arrêtez la cuisson avec le jus du citron.
    en: Remove it, foam the butter with the garlic for 1 min and stop it with the lemon juice.
  - fr: Versez sur les filets et sur les pommes de terre roulées dans le persil.
    en: Pour over the fillets and the potatoes, rolled in the parsley.
