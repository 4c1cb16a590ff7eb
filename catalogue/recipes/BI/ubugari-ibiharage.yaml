title: {fr: Ubugari et haricots aux lenga-lenga, en: Ubugari with beans and lenga-lenga}
aliases: [ubugari n’ibiharage]
summary:
  fr: Haricots déjà cuits, réchauffés en sauce avec des feuilles d’amarante, pour la pâte de manioc du soir.
  en: Ready-cooked beans warmed in a sauce with amaranth leaves, for the evening’s cassava paste.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 30
frequency: everyday
keeps: 3
freezes: true
starch: {side: rw-ubugali, dish: {fr: Haricots aux lenga-lenga, en: Beans with lenga-lenga}, alternatives: [rw-kawunga, tz-wali-mweupe]}
art: {vessel: clay, plating: beside, base: ball beige, sauce: beans rust orange, toppings: [leaves]}
ingredients:
  - 2 tbsp palm_oil
  - 1 leek | émincé | sliced
  - 2 tomato | hachées | chopped
  - 2 tin tinned_kidney_beans | ou haricots cuits la veille | or beans cooked the day before
  - 300 ml water
  - 250 g amaranth_leaves | ciselées | shredded
  - 750 ml water for_starch | pour l’ubugari | for the ubugari
  - 300 g cassava_flour for_starch
  - salt
steps:
  - fr: Faites revenir le poireau et les tomates 6 min dans l’huile de palme.
    en: Fry the leek and tomatoes in the palm oil for 6 min.
  - fr: Ajoutez les haricots égouttés, l’eau et du sel, et écrasez-en une cuillerée pour donner du corps au jus.
    en: Add the drained beans, water and salt, and crush a spoonful to give the liquid some body.
  - fr: À l’ébullition, mettez l’amarante et laissez mijoter 12 min.
    en: Once it boils, put in the amaranth and simmer for 12 min.
  - fr: Pendant ce temps, jetez la farine de manioc dans l’eau en pleine ébullition et malaxez l’ubugari 8 min, feu baissé, jusqu’à ce qu’il soit homogène.
    en: Meanwhile, throw the cassava flour into the fast-boiling water and work the ubugari for 8 min, with the heat lowered, until even.
    for_starch: true
