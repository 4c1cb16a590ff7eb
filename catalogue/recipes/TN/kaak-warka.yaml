title: {fr: Kaak warka, en: Kaak warka}
aliases: [kaak ouarka, كعك ورقة]
summary:
  fr: Anneaux tout blancs fourrés d’amande parfumée, la pâtisserie de mariage de Zaghouan.
  en: Pure white rings filled with scented almond, the wedding pastry of Zaghouan.
type: dessert
servings: 10
minutes: 150
festive: true
frequency: rare
occasions: [eid_fitr, ceremony]
keeps: 7
freezes: true
goes_with: [tn-the-pignons]
art: {vessel: clay, plating: pile, toppings: [ring white]}
ingredients:
  - 280 g wheat_flour
  - 110 g butter | mou | soft
  - 250 g ground_almonds
  - 130 g icing_sugar
  - 4 tbsp rose_water | ou eau d’églantine | or wild rose water
  - 70 ml water
steps:
  - fr: Travaillez la farine, le beurre et l’eau 10 min, jusqu’à obtenir une pâte satinée. Emballez-la et laissez-la 1 h.
    en: Work the flour, butter and water for 10 min to a satiny dough. Wrap and leave for 1 h.
  - fr: Pétrissez la poudre d’amande et le sucre glace avec l’eau de rose et roulez des bâtonnets fins, longs comme la main.
    en: Knead the ground almonds and icing sugar with the rose water and roll thin, hand-length sticks.
  - fr: Abaissez finement la pâte, enveloppez chaque bâtonnet d’une seule épaisseur, lissez la jointure et fermez en anneau.
    en: Roll the dough thin, wrap each stick in a single layer, smooth the seam and join into a ring.
  - fr: Cuisez 20 min au four préchauffé à 150 °C et sortez-les avant toute coloration.
    en: Bake in a preheated oven at 150 °C for 20 min and take them out before they colour at all.
