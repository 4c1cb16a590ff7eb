title: {fr: Eich baladi, en: Eish baladi}
aliases: [aish baladi, pain baladi, عيش بلدي]
summary:
  fr: Le pain complet en poche, présent à chaque repas, dont le nom veut dire « la vie ».
  en: The wholemeal pocket bread found at every meal, whose name means “life”.
type: side
servings: 8
minutes: 130
frequency: sometimes
keeps: 2
freezes: true
art: {vessel: basket, plating: pile, toppings: [bun tan]}
ingredients:
  - 330 g wholemeal_flour
  - 200 g wheat_flour
  - 400 ml water | tiède | warm
  - 1 sachet dried_yeast
  - 1.5 tsp salt
steps:
  - fr: Tamisez la farine complète et gardez le son. Battez-la 10 min avec la farine blanche, la levure, le sel et l’eau, puis laissez lever 1 h.
    en: Sift the wholemeal flour and keep the bran. Beat it for 10 min with the plain flour, yeast, salt and water, then let it rise for 1 h.
  - fr: Avec les mains mouillées, posez des boules de pâte sur le son et tapotez-les en disques de 15 cm. Attendez 30 min.
    en: With wet hands, drop balls of dough on the bran and pat into 15 cm discs. Wait 30 min.
  - fr: Pendant ce temps, chauffez le four au maximum avec une plaque retournée dedans.
    en: Meanwhile, heat the oven to its maximum with an upturned tray inside.
  - fr: Faites-y glisser les disques et cuisez 5 min par fournée, jusqu’à ce qu’ils gonflent en ballons.
    en: Slip the discs onto it and bake for 5 min a batch, until they balloon.
