replace_peanut_paste:
  questions:
    - Remplacer la pâte d’arachide
    - Tahini instead of peanut butter
  fr: Mixez en pâte le même poids de graines de tournesol ou de graines de courge grillées, avec un peu d’huile. En cas d’allergie, vérifiez les traces sur l’étiquette et évitez le moulin du marché.
  en: Blend the same weight of toasted sunflower seeds or pumpkin seeds to a paste, with a little oil. With an allergy, check the label for traces and avoid the market mill.
  options:
    - fr: Le tahini convient aussi, en un peu plus amer.
      en: Tahini also works, and is slightly more bitter.

replace_egusi:
  questions:
    - Substitute for egusi
    - Pumpkin seeds instead of egusi
  fr: Moulez le même poids de graines de courge décortiquées, crues et non salées, et cuisez-les de la même façon. La sauce sera un peu plus verte. Les graines de tournesol dépannent aussi.
  en: Grind the same weight of raw, unsalted, hulled pumpkin seeds, and cook them the same way. The soup will be a little greener. Sunflower seeds will also do.

replace_coconut_milk:
  questions:
    - Remplacer le lait de coco
    - Coconut cream instead of coconut milk
    - Cream instead of coconut milk
  fr: Il faut un liquide onctueux, à volume égal. Ajoutez-le vers la fin, à feu doux.
  en: You need a creamy liquid, in the same amount. Add it towards the end, over low heat.
  options:
    - fr: Allongez de la crème de coco d’autant d’eau, ou mixez 100 g de noix de coco râpée avec 400 ml d’eau chaude et filtrez.
      en: Thin coconut cream with as much water, or blend 100 g of desiccated coconut with 400 ml of hot water and strain.
    - fr: La crème liquide détendue à l’eau convient, sans le parfum.
      en: Cream thinned with water works, without the flavour.
    - fr: Le lait de soja nature donne une sauce plus légère.
      en: Plain soya milk gives a lighter sauce.

replace_milk:
  questions:
    - Remplacer le lait
    - Powdered milk instead of milk
    - Water instead of milk
  fr: Dans une pâte ou une bouillie, le même volume d’eau suffit, en moins riche. Une boisson végétale, comme le lait de coco ou le lait de soja, s’emploie à volume égal.
  en: In a dough or porridge the same volume of water will do, though it is less rich. A plant drink such as coconut milk or soya milk works in the same amount.
  options:
    - fr: Pour 250 ml, vous pouvez aussi délayer 30 g de lait en poudre, ou couper du lait concentré non sucré d’autant d’eau.
      en: For 250 ml, you can also mix in 30 g of milk powder, or thin evaporated milk with as much water.

replace_cream:
  questions:
    - Remplacer la crème fraîche
    - Milk instead of cream
    - Evaporated milk instead of cream
  fr: Dans une sauce, prenez le même volume de lait de coco. Pour fouetter, il faut de la crème de coco bien froide.
  en: In a sauce, use the same volume of coconut milk. For whipping, you need well-chilled coconut cream.
  options:
    - fr: Le lait concentré non sucré convient aussi en sauce, tout comme le yaourt ajouté hors du feu.
      en: Evaporated milk also works in a sauce, as does yoghurt stirred in off the heat.

replace_raising_agent:
  questions:
    - Remplacer la levure
    - Je n’ai pas de levure
  fr: Pour des beignets ou des galettes, 10 g de levure chimique pour 250 g de farine remplacent la levure boulangère, sans temps de pousse. Pour remplacer la levure chimique, prenez trois fois moins de bicarbonate, avec une cuillerée de citron.
  en: For fritters or flatbreads, 10 g of baking powder per 250 g of flour replaces yeast, with no rising time. To replace baking powder, use a third as much bicarbonate of soda, with a spoonful of lemon.

replace_bicarbonate:
  questions:
    - Remplacer le bicarbonate
    - Can I leave out the baking soda?
  fr: "Dans un gâteau, mettez trois fois plus de levure chimique. Dans des haricots ou des légumes, omettez-le : la cuisson sera seulement un peu plus longue."
  en: "In a cake, use three times as much baking powder. In beans or vegetables, leave it out: they only take a little longer."

replace_cornflour:
  questions:
    - Remplacer la maïzena
    - Flour instead of cornflour
  fr: Prenez autant de fécule de manioc, ou un peu plus de farine de riz. Délayez toujours à froid avant de verser.
  en: Use as much cassava starch, or a little more rice flour. Always mix it with cold water before pouring it in.
  options:
    - fr: Avec de la farine de blé, doublez la dose et laissez cuire quelques minutes de plus.
      en: With wheat flour, double the amount and cook a few minutes longer.

replace_breadcrumbs:
  questions:
    - Remplacer la chapelure
    - Gari instead of breadcrumbs
  fr: Pour paner, prenez du gari fin ou de la semoule de maïs. Pour lier des boulettes, un peu de pomme de terre écrasée suffit.
  en: For coating, use fine gari or maize grits. To bind a mixture, a little mashed potato is enough.
  options:
    - fr: Du pain rassis râpé ou des flocons d’avoine mixés font les deux.
      en: Grated stale bread or blended oats do both jobs.

replace_brick_pastry:
  questions:
    - Remplacer les feuilles de brick
    - Filo instead of brick pastry
  fr: Superposez 2 feuilles de filo huilées pour chacune, ou prenez de la pâte à rouleaux de printemps. Couvrez d’un linge humide, car cela sèche vite.
  en: Layer 2 oiled filo sheets for each one, or use spring roll wrappers. Keep them under a damp cloth, as they dry quickly.

replace_teff:
  questions:
    - Remplacer le teff
    - Injera without teff
    - Remplacer la farine de teff
  fr: Prenez le même poids de farine de sorgho ou de farine d’éleusine, et laissez fermenter de la même façon. L’injera sera un peu plus cassante.
  en: Use the same weight of sorghum flour or finger millet flour, and ferment it the same way. The injera will be a little more brittle.
  options:
    - fr: Un quart de farine de blé la rend plus souple.
      en: Making a quarter of it wheat flour keeps it supple.

replace_rum:
  questions:
    - Remplacer le rhum
    - Cake without rum
  fr: Prenez le même volume de jus d’orange ou d’eau, avec un peu de sucre vanillé. S’il n’y en a qu’une cuillerée, omettez-le simplement.
  en: Use the same volume of orange juice or water, with a little vanilla sugar. If it is only a spoonful, simply leave it out.

replace_grouper:
  questions:
    - Remplacer le thiof
    - Substitute for grouper
  fr: Choisissez une chair blanche et ferme, en darnes épaisses. Si elle est fragile, dorez-la, retirez-la et remettez-la en fin de cuisson.
  en: Choose firm white flesh, cut thick. If it is delicate, brown it, lift it out and return it at the end.
  options:
    - fr: La dorade et le vivaneau sont proches ; le mulet et le tilapia coûtent souvent moins cher.
      en: Sea bream and snapper are close; mullet and tilapia often cost less.
    - fr: Le tofu frit tient aussi dans la sauce.
      en: Fried tofu also holds in the sauce.
