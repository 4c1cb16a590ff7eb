title: {fr: Dattes farcies, en: Stuffed dates}
aliases: [tmar maamar, تمر معمر]
summary:
  fr: Dattes à la pâte d’amande et aux noix, présentées aux mariés et aux hôtes à leur arrivée.
  en: Dates with almond paste and walnuts, offered to newlyweds and to guests as they arrive.
type: dessert
servings: 8
minutes: 25
frequency: sometimes
occasions: [iftar, ceremony]
keeps: 7
goes_with: [ma-lait-amandes]
art: {vessel: plate, plating: pile, toppings: [date, almond]}
ingredients:
  - 320 g dates | grosses et moelleuses | large and soft
  - 120 g ground_almonds
  - 50 g icing_sugar
  - 1.5 tbsp orange_blossom_water
  - 10 g butter | mou | soft
  - 50 g walnuts
steps:
  - fr: Incisez les dattes d’un seul côté et sortez le noyau.
    en: Slit the dates along one side only and take out the stones.
  - fr: Travaillez la poudre d’amande, le sucre glace, le beurre et la fleur d’oranger jusqu’à pouvoir les modeler.
    en: Work the ground almonds, icing sugar, butter and orange blossom water until you can mould them.
  - fr: Logez une navette de pâte dans chaque fruit en la laissant dépasser, striez-la au couteau et ornez-la d’un éclat de noix.
    en: Fit an oval of paste into each fruit so that it bulges, ridge it with a knife and top with a piece of walnut.
