title: {fr: Funge de bombó, en: Funge de bombó}
aliases: [funje, funji]
summary:
  fr: Pâte de manioc grise, brillante et très souple, battue au bâton pour accompagner toutes les sauces angolaises.
  en: A grey, glossy, very soft cassava paste, beaten with a stick to go with every Angolan sauce.
type: side
servings: 4
minutes: 20
frequency: everyday
keeps: 0
art: {vessel: clay, plating: pool, base: mash grey}
ingredients:
  - 300 g cassava_flour | fuba de bombó | fuba de bombó
  - 1 l water
steps:
  - fr: Amenez l’eau à gros bouillons, puis calez la casserole hors du feu sur un torchon humide.
    en: Bring the water to a rolling boil, then steady the pan off the heat on a damp cloth.
  - fr: Ajoutez la farine de manioc en une fois et battez 5 min, en ramenant vivement le bâton vers vous pour casser les grumeaux.
    en: Add the cassava flour in one go and beat for 5 min, pulling the stick sharply towards you to break the lumps.
  - fr: Remettez 5 min sur feu doux sans cesser de battre, jusqu’à ce que le funge soit translucide.
    en: Return to low heat for 5 min, still beating, until the funge is translucent.
  - fr: Faites-le glisser dans un plat mouillé.
    en: Slide it into a wetted dish.
