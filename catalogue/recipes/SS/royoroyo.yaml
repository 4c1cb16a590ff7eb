title: {fr: Royoroyo, en: Royoroyo}
summary:
  fr: Pois d’Angole grillés puis mijotés à l’arachide et au sésame, que l’on prépare à Yei pour un hôte de marque.
  en: Pigeon peas roasted, then stewed with peanut and sesame, cooked in Yei for an honoured guest.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 140
festive: true
frequency: regional
keeps: 3
freezes: true
starch: {side: sd-asida, dish: {fr: Royoroyo, en: Royoroyo}, alternatives: [ss-asida, rw-ibijumba]}
art: {vessel: clay, plating: beside, base: ball brown, sauce: beans tan, toppings: [], finish: sesame}
ingredients:
  - 220 g pigeon_peas
  - 1 pinch bicarbonate
  - 3 tbsp peanut_paste
  - 3 tbsp tahini | à la place de la pâte de sésame grillé | in place of roasted sesame paste
  - 1.5 l water
  - 280 g sorghum_flour for_starch
  - salt
steps:
  - fr: Grillez les pois d’Angole 10 min dans une marmite sèche, concassez-les et rincez-les pour éliminer les peaux.
    en: Roast the pigeon peas in a dry pot for 10 min, crack them and rinse away the skins.
  - fr: Ajoutez l’eau et le bicarbonate, faites bouillir fort 10 min, puis laissez cuire 1 h 30 à feu doux, à demi couvert, en rajoutant de l’eau au besoin, jusqu’à ce qu’ils s’écrasent.
    en: Add the water and bicarbonate, boil hard for 10 min, then simmer, half covered, for 1 h 30, adding water as needed, until they crush easily.
  - fr: Battez-y la pâte d’arachide, le tahini et du sel, et gardez 15 min à tout petit feu.
    en: Beat in the peanut butter, tahini and salt, and keep on the lowest heat for 15 min.
  - fr: Pendant ce temps, préparez l’assida en remuant la farine de sorgho 15 min dans deux volumes d’eau bouillante. Servez ensemble.
    en: Meanwhile, make the asida by stirring the sorghum flour into two volumes of boiling water for 15 min. Serve together.
    for_starch: true
