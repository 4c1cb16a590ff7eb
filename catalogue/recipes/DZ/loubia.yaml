title: {fr: Loubia bel dersa, en: Loubia bel dersa}
aliases: [loubia algérienne, لوبيا بالدرسة]
summary:
  fr: Les haricots blancs piquants des gargotes d’Alger, relevés à table d’un trait de vinaigre les midis d’hiver.
  en: The fiery white beans of Algiers eating houses, sharpened with vinegar at the table on winter days.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 105
frequency: everyday
keeps: 3
freezes: true
starch: {side: dz-baguette, dish: {fr: Loubia bel dersa, en: Loubia bel dersa}, alternatives: [dz-kesra-nature, ma-pain-rond]}
advance:
  hours: 12
  fr: Mettez les haricots blancs à tremper dans trois fois leur volume d’eau.
  en: Put the white beans to soak in three times their volume of water.
art: {vessel: bowl, plating: beside, base: baguette, sauce: beans rust, toppings: [chilli], finish: spice}
ingredients:
  - 300 g white_beans
  - 6 clove garlic
  - 2 dried_chilli optional
  - 2 tsp cumin
  - 1 tbsp paprika
  - 2 tbsp tomato_paste
  - 1 bay_leaf
  - 2 tbsp olive_oil
  - 1.2 l water
  - 1 tbsp vinegar
  - 1 baguette for_starch
  - salt
steps:
  - fr: Égouttez les haricots, faites-les bouillir 10 min à gros bouillons dans une eau neuve et égouttez-les encore.
    en: Drain the beans, boil them hard in fresh water for 10 min and drain again.
  - fr: Broyez l’ail, les piments, le cumin et le paprika. Faites grésiller cette pâte 2 min dans la moitié de l’huile avec le concentré de tomate.
    en: Grind the garlic, chillies, cumin and paprika. Sizzle this paste in half the oil with the tomato purée for 2 min.
  - fr: Ajoutez haricots, laurier et eau. Laissez mijoter 1 h 20 à demi couvert et salez quand ils sont crémeux.
    en: Add the beans, bay leaf and water. Simmer half covered for 1 h 20 and season once they are creamy.
  - fr: Arrosez chaque assiette de vinaigre et du reste d’huile.
    en: Sprinkle each plate with vinegar and the remaining oil.
  - fr: Distribuez la baguette, qui sert de cuillère.
    en: Hand out the baguette, which does for a spoon.
    for_starch: true
