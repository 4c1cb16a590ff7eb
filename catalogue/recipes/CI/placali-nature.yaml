title: {fr: Placali, en: Placali}
aliases: [plakali]
summary:
  fr: Pâte de manioc fermenté, translucide et acidulée, qui accompagne les sauces gluantes et la sauce graine.
  en: Translucent, tangy fermented cassava paste that goes with slippery sauces and palm nut sauce.
type: side
servings: 4
minutes: 25
frequency: everyday
keeps: 1
art: {vessel: clay, plating: beside, base: ball cream}
ingredients:
  - 700 g cassava_dough
  - 750 ml water
steps:
  - fr: Malaxez la pâte de manioc dans l’eau froide, puis filtrez au-dessus d’une marmite pour retenir les fibres.
    en: Work the cassava dough into the cold water, then strain into a pot to hold back the fibres.
  - fr: Cuisez 15 min à feu moyen sans cesser de tourner. Quand la masse prend, écrasez-la contre la paroi jusqu’à ce qu’elle passe du blanc au translucide.
    en: Cook over medium heat for 15 min, stirring all the time. Once it sets, press it against the side until it turns from white to translucent.
  - fr: Faites tourner chaque part dans un bol mouillé pour lui donner sa forme.
    en: Swirl each portion in a wet bowl to shape it.
