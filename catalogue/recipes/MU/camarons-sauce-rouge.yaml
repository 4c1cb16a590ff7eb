title: {fr: Camarons sauce rouge, en: Prawns in red sauce}
summary:
  fr: Grosses crevettes dans une sauce tomate enrichie de leurs têtes, le plat des grandes occasions.
  en: Large prawns in a tomato sauce enriched with their heads, a dish for great occasions.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 50
festive: true
frequency: rare
occasions: [christmas]
keeps: 1
art: {vessel: clay, plating: beside, base: rice, sauce: smooth red, toppings: [prawn, cassava]}
ingredients:
  - 800 g prawns | grosses, entières | large, whole
  - 30 g butter
  - 3 shallot | hachées | chopped
  - 10 g ginger | râpé | grated
  - 5 tomato | mixées | blended
  - 120 ml white_wine
  - 3 sprig thyme
  - 1 tin palm_heart | en tronçons | in lengths
  - 280 g basmati_rice
  - salt
steps:
  - fr: Décortiquez les crevettes. Écrasez les têtes 5 min dans la moitié du beurre chaud avec les échalotes et le gingembre.
    en: Shell the prawns. Crush the heads in half the hot butter for 5 min with the shallots and ginger.
  - fr: Ajoutez le vin blanc, les tomates, le thym et du sel, réduisez 20 min et passez en pressant fort.
    en: Add the white wine, tomatoes, thyme and salt, reduce for 20 min and strain, pressing hard.
  - fr: Pendant ce temps, cuisez le riz 14 min sous couvercle, avec de l’eau jusqu’à une phalange au-dessus.
    en: Meanwhile, cook the rice under a lid for 14 min, with water to one knuckle above it.
  - fr: Poêlez les queues 2 min dans le reste du beurre, ajoutez la sauce et les cœurs de palmier et chauffez 4 min. Entourez-en le riz.
    en: Fry the tails in the remaining butter for 2 min, add the sauce and palm hearts and heat for 4 min. Spoon round the rice.
