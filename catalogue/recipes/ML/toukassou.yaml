title: {fr: Toukassou, en: Toukassou}
aliases: [tukasu, toucassou]
summary:
  fr: Grosses boules de pâte levée cuites à même un ragoût de mouton aux dattes, le plat d’honneur de Tombouctou.
  en: Large yeast dumplings cooked right in a mutton and date stew, Timbuktu’s dish of honour.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 150
festive: true
frequency: regional
occasions: [ceremony, eid_adha]
keeps: 2
art: {vessel: pot, plating: pool, sauce: smooth brown, toppings: [bun tan, meat, date]}
ingredients:
  - 300 g wheat_flour
  - 200 g wholemeal_flour
  - 1 sachet dried_yeast
  - 310 ml water | pour la pâte | for the dough
  - 1 kg lamb | en morceaux | in pieces
  - 2 tbsp ghee
  - 4 onion | hachés | chopped
  - 70 g tomato_paste
  - 8 dates | écrasées | mashed
  - 2 tsp cumin
  - 1 tsp aniseed
  - 1 tsp cinnamon
  - 1 tsp black_pepper
  - 1.5 tsp salt | pour la pâte | for the dough
  - 1 tsp salt | pour la sauce | for the sauce
steps:
  - fr: Pétrissez 10 min la farine de blé, la farine complète, la levure, l’eau tiède et du sel en une pâte ferme. Divisez-la en boules grosses comme le poing, couvrez et laissez lever 1 h 15.
    en: Knead the wheat flour, wholemeal flour, yeast, lukewarm water and salt for 10 min, to a firm dough. Divide into fist-sized balls, cover and leave to rise for 1 h 15.
  - fr: Pendant ce temps, faites roussir le mouton et les oignons 15 min dans le ghee, dans une large marmite. Ajoutez le concentré de tomate, les dattes, le cumin, l’anis, la cannelle, le poivre et du sel, couvrez d’eau de trois doigts et cuisez 50 min.
    en: Meanwhile, brown the lamb and onions in the ghee in a wide pot for 15 min. Add the tomato purée, dates, cumin, aniseed, cinnamon, pepper and salt, cover with water by three fingers and cook for 50 min.
  - fr: Posez les boules sur la viande, à demi immergées. Fermez bien et laissez frémir 25 min.
    en: Sit the dumplings on the meat, half submerged. Close tightly and simmer for 25 min.
  - fr: Retournez-les et poursuivez 15 min, jusqu’à ce que la mie soit cuite au centre. Fendez-les et arrosez-les de sauce.
    en: Turn them and go on for 15 min, until the crumb is cooked in the centre. Split them and soak with sauce.
