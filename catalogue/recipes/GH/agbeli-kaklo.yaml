title: {fr: Agbeli kaklo, en: Agbeli kaklo}
aliases: [bankye kaklo, cassava balls]
summary:
  fr: Boulettes de manioc très croustillantes de la région de la Volta, toujours vendues avec de la noix de coco.
  en: Very crunchy cassava balls from the Volta Region, always sold with coconut.
type: snack
servings: 6
minutes: 75
frequency: regional
keeps: 0
art: {vessel: leaf, plating: pile, toppings: [fritter gold, coconut]}
ingredients:
  - 700 g cassava_dough
  - 1 onion | râpé | grated
  - 1 tsp salt
  - 700 ml vegetable_oil for_frying
  - 0.5 fresh_coconut
steps:
  - fr: Tordez la pâte de manioc et l’oignon dans un linge jusqu’à ce que plus rien ne goutte. Retirez les fibres et salez.
    en: Twist the cassava dough and onion in a cloth until nothing more drips. Pick out the fibres and add the salt.
  - fr: Serrez de petites boules bien compactes et laissez-les sécher 15 min.
    en: Squeeze into small, compact balls and let them dry for 15 min.
  - fr: Faites-les frire 12 min par fournée dans l’huile à 160 °C, jusqu’à ce qu’elles soient dorées et translucides à cœur. Égouttez bien.
    en: Fry in the oil at 160 °C for 12 min per batch, until golden and translucent in the middle. Drain well.
  - fr: Croquez-les avec des lamelles de noix de coco.
    en: Crunch them with slivers of the coconut.
