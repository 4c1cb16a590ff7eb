title: {fr: Eshabwe et kalo, en: Eshabwe with kalo}
aliases: [eshabwe, akaro]
summary:
  fr: Ghee battu en sauce blanche et pâte d’éleusine, le mets de cérémonie de l’Ankole.
  en: Ghee whipped into a white sauce, with stiff finger millet, the ceremonial dish of Ankole.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 40
festive: true
art: {vessel: basket, plating: beside, base: ball brown, sauce: creamy white}
ingredients:
  - 110 g ghee | mou, non fondu | soft, not melted
  - 1 pinch bicarbonate | à la place du sel de Katwe | in place of Katwe rock salt
  - 900 ml water
  - 280 g finger_millet_flour
  - 70 g cassava_flour
  - salt
steps:
  - fr: Dissolvez le bicarbonate et du sel dans un huitième de l’eau, froide.
    en: Dissolve the bicarbonate and some salt in an eighth of the water, cold.
  - fr: Ajoutez-la goutte à goutte au ghee en tournant 12 min, jusqu’à ce qu’il devienne blanc et onctueux. Passez au tamis.
    en: Add it drop by drop to the ghee, stirring for 12 min, until it turns white and silky. Pass through a sieve.
  - fr: Faites bouillir le reste de l’eau, versez la farine d’éleusine et la farine de manioc et malaxez 15 min, en une boule collante.
    en: Boil the remaining water, add the finger millet flour and cassava flour and work it for 15 min, to a sticky ball.
  - fr: Servez-la chaude dans une corbeille et trempez-en des pincées dans la sauce, qui ne se chauffe jamais.
    en: Serve it hot in a basket and dip pieces into the sauce, which is never heated.
