title: {fr: Lafidi, en: Lafidi}
aliases: [fouti, foutti, marakhoulanyi]
summary:
  fr: Riz sous une purée de gombo et d’aubergine, poudré de soumbara, le petit-déjeuner des gargotes de Conakry.
  en: Rice under a mash of okra and aubergine, dusted with soumbara, breakfast at Conakry’s roadside stalls.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 35
frequency: everyday
keeps: 1
goes_with: [gn-puree-de-piment]
art: {vessel: calabash, plating: beside, base: rice, sauce: okra khaki red, toppings: [chilli], finish: spice}
ingredients:
  - 400 g parboiled_rice
  - 950 ml water
  - 250 g okra
  - 1 aubergine | pelée, en tranches | peeled and sliced
  - 0.5 scotch_bonnet optional
  - 3 tbsp soumbala
  - 3 tbsp palm_oil
  - salt
steps:
  - fr: Versez le riz dans l’eau bouillante, rangez dessus les gombos, l’aubergine et le piment, et laissez cuire à couvert 20 min à feu doux.
    en: Pour the rice into the boiling water, lay the okra, aubergine and Scotch bonnet on top, and cook, covered, for 20 min on low heat.
  - fr: Pendant ce temps, grillez le soumbala 3 min à sec et pilez-le en poudre. Tiédissez l’huile de palme.
    en: Meanwhile, toast the locust beans in a dry pan for 3 min and pound to a powder. Warm the palm oil.
  - fr: Retirez les légumes et le piment du riz et pilez-les avec du sel, jusqu’à obtenir une purée qui file.
    en: Lift the vegetables and chilli off the rice and pound them with salt to a stretchy mash.
  - fr: Étalez-la sur le riz, poudrez de soumbala et arrosez d’huile rouge.
    en: Spread it over the rice, dust with the locust beans and drizzle with the red oil.
