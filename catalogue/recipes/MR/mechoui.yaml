title: {fr: Méchoui farci au riz, en: Rice-stuffed mechoui}
aliases: [mechwi, méchoui mauritanien]
summary:
  fr: L’agneau de l’hospitalité nomade, seulement salé et cuit à l’étouffée sur son riz, au four à défaut de fosse de sable.
  en: The lamb of nomad hospitality, simply salted and sealed in over its rice, in an oven for want of a sand pit.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 230
festive: true
frequency: rare
occasions: [eid_adha, ceremony]
keeps: 1
goes_with: [mr-dattes-a-la-creme, mr-zrig]
art: {vessel: enamel, plating: crown, base: rice gold, toppings: [chop, raisin, date]}
ingredients:
  - 1.5 kg lamb_shoulder | avec une poche ouverte le long de l’os | with a pocket cut along the bone
  - 450 g rice
  - 150 g lamb_liver | en petits dés | finely diced
  - 2 onion | hachés | chopped
  - 1 tbsp ghee
  - 50 g raisins
  - 8 dates | hachées | chopped
  - salt
steps:
  - fr: Blanchissez le riz 6 min. Faites sauter le foie et les oignons 6 min dans le ghee et mêlez-les au riz égoutté avec les raisins secs, les dattes et du sel.
    en: Parboil the rice for 6 min. Fry the liver and onions in the ghee for 6 min and mix with the drained rice, the raisins, dates and salt.
  - fr: Salez l’épaule d’agneau, bourrez sa poche de farce et réfrigérez le surplus. Enfermez-la dans une cocotte avec un doigt d’eau, 2 h 40 à 160 °C.
    en: Salt the lamb shoulder, stuff its pocket and refrigerate the surplus. Seal it in a casserole with a finger of water for 2 h 40 at 160 °C.
  - fr: Dégraissez le jus, glissez le reste du riz sous la viande et refermez 25 min.
    en: Skim the juices, slide the remaining rice under the meat and close again for 25 min.
  - fr: Dorez 10 min à découvert à 230 °C. L’hôte détache les morceaux et les offre à chacun.
    en: Brown uncovered at 230 °C for 10 min. The host pulls off pieces and offers them to each guest.
