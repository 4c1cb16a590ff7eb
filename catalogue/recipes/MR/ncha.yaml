title: {fr: N’cha, en: Ncha}
aliases: [nché, incha]
summary:
  fr: Bouillie légère d’orge et de mil, bue au bol le matin et à la rupture du jeûne.
  en: A thin barley and millet gruel, drunk from a bowl in the morning and to break the fast.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 20
frequency: everyday
occasions: [iftar, suhoor]
keeps: 1
art: {vessel: bowl, plating: pool, sauce: smooth tan, toppings: []}
ingredients:
  - 100 g barley_flour
  - 50 g millet_flour
  - 1.1 l water
  - 250 ml milk
  - 30 g sugar
  - 8 dates optional
  - 1 pinch salt
steps:
  - fr: Mélangez dans la casserole la farine d’orge, la farine de mil, le sel et l’eau froide.
    en: Mix the barley flour, millet flour, salt and cold water in the pan.
  - fr: Amenez à ébullition sans cesser de tourner, puis laissez frémir 12 min en soulevant la bouillie à la louche.
    en: Bring to the boil, stirring constantly, then simmer for 12 min, lifting and pouring the gruel with a ladle.
  - fr: Coupez avec le lait, ajoutez le sucre et servez avec les dattes.
    en: Thin it with the milk, add the sugar and serve with the dates.
