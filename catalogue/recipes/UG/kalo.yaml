title: {fr: Kalo, en: Kalo}
aliases: [akaro, oburo, kwon kal, atapa, millet bread]
summary:
  fr: Pâte brune et élastique d’éleusine et de manioc, la base des repas dans l’ouest, le nord et l’est de l’Ouganda.
  en: A stretchy brown meal of finger millet and cassava, the staple of western, northern and eastern Uganda.
type: side
servings: 4
minutes: 20
frequency: regional
keeps: 1
art: {vessel: basket, plating: pool, base: ball brown}
ingredients:
  - 260 g finger_millet_flour
  - 100 g cassava_flour
  - 850 ml water
steps:
  - fr: Tamisez ensemble la farine d’éleusine et la farine de manioc. Portez l’eau à ébullition et prélevez-en le quart.
    en: Sift the finger millet flour and cassava flour together. Bring the water to the boil and take out a quarter of it.
  - fr: Ajoutez les farines d’un coup et tournez avec force 10 min à feu doux, en rendant l’eau prélevée par petites doses, jusqu’à ce que la pâte fonce et file.
    en: Add the flours all at once and stir hard for 10 min on low heat, adding the hot water back in splashes, until the dough darkens and stretches.
  - fr: Faites rouler la pâte dans un saladier mouillé pour l’arrondir et couvrez-la jusqu’au repas.
    en: Roll the dough around a wet bowl to round it and keep it covered until you eat.
