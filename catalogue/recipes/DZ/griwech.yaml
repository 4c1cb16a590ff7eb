title: {fr: Griwech, en: Griwech}
aliases: [griouech, griouche, قريوش]
summary:
  fr: Tresses de pâte frites, brillantes de miel et de sésame, fierté de Tlemcen et d’Oran les jours de fête.
  en: Fried pastry plaits shining with honey and sesame, the feast-day pride of Tlemcen and Oran.
type: dessert
servings: 10
minutes: 130
frequency: sometimes
occasions: [eid_fitr, ceremony]
keeps: 7
goes_with: [ma-the-menthe]
art: {vessel: plate, plating: pile, toppings: [twist gold], finish: sesame}
ingredients:
  - 400 g wheat_flour
  - 90 g butter | fondu | melted
  - 1 egg
  - 1 tsp baking_powder
  - 2 tsp vinegar
  - 3 tbsp orange_blossom_water
  - 70 ml water
  - 700 ml vegetable_oil for_frying
  - 300 g honey
  - 3 tbsp sesame_seeds optional | grillées | toasted
steps:
  - fr: Sablez farine, levure chimique et beurre. Ajoutez œuf, vinaigre, eau de fleur d’oranger et eau, pétrissez en pâte lisse et laissez reposer 30 min.
    en: Rub together the flour, baking powder and butter. Add the egg, vinegar, orange blossom water and water, knead smooth and rest for 30 min.
  - fr: Abaissez à 2 mm et coupez des rectangles de 12 cm sur 7. Fendez-les en lanières dans la longueur, sans atteindre les bouts.
    en: Roll to 2 mm and cut rectangles 12 cm by 7. Slit them lengthways into strips, stopping short of the ends.
  - fr: Soulevez une lanière sur deux avec le doigt et passez une extrémité dans l’ouverture pour former une tresse.
    en: Lift every other strip on a finger and pass one end through the gap to make a plait.
  - fr: Faites frire 4 min par fournée dans l’huile à 170 °C, plongez dans le miel tiède et semez de sésame.
    en: Fry in the oil at 170 °C for 4 min per batch, plunge into the warm honey and scatter with sesame.
