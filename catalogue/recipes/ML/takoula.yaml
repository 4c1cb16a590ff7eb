title: {fr: Takoula, en: Takoula}
aliases: [takula, pain de Tombouctou]
summary:
  fr: Le pain rond et plat des fours de rue en banco de Tombouctou, acheté chaud dès six heures.
  en: The flat round loaf from Timbuktu’s mud street ovens, bought hot from six in the morning.
type: breakfast
meals: [breakfast]
servings: 6
minutes: 130
frequency: regional
keeps: 2
freezes: true
goes_with: [sn-ataya]
art: {vessel: basket, plating: pile, toppings: [round_pancake gold]}
ingredients:
  - 300 g wheat_flour
  - 200 g wholemeal_flour
  - 1.5 tsp dried_yeast
  - 340 ml water | tiède | lukewarm
  - 1.2 tsp salt
steps:
  - fr: Réunissez la farine de blé, la farine complète, la levure, le sel et l’eau, et battez cette pâte souple 10 min. Laissez-la lever 1 h 15.
    en: Combine the wheat flour, wholemeal flour, yeast, salt and water, and slap this soft dough about for 10 min. Let it rise for 1 h 15.
  - fr: Aplatissez à la main une galette par personne, épaisse d’un doigt. Laissez reposer 25 min pendant que le four et sa plaque montent à 250 °C.
    en: Pat out a round for each person, one finger thick. Rest for 25 min while the oven and its tray heat to 250 °C.
  - fr: Mouillez le dessus, glissez les pains sur la plaque brûlante et cuisez 9 min, jusqu’à ce qu’ils soient gonflés et tachetés.
    en: Wet the tops, slide the loaves onto the hot tray and bake for 9 min, until puffed and speckled.
  - fr: Empilez-les sous un linge pour garder la croûte tendre.
    en: Stack them under a cloth to keep the crust soft.
