title: {fr: Chaï bi laban, en: Shai bi laban}
aliases: [shai mugannan, شاي باللبن]
summary:
  fr: Thé infusé dans du lait longuement réduit, bu à l’aube et au coucher du soleil.
  en: Tea brewed in slowly reduced milk, drunk at dawn and at sunset.
type: drink
servings: 4
minutes: 25
frequency: everyday
keeps: 0
art: {vessel: cup, plating: pool, sauce: frothy tan, toppings: []}
ingredients:
  - 850 ml milk
  - 4 cardamom | gousses | pods
  - 4 tsp black_tea
  - 3 tbsp sugar
steps:
  - fr: Laissez le lait frémir 18 min avec la cardamome, en le soulevant à la louche, jusqu’à ce qu’il devienne ivoire.
    en: Simmer the milk with the cardamom for 18 min, lifting it with a ladle, until it turns ivory.
  - fr: Jetez-y le thé noir et gardez 3 min sur le feu.
    en: Throw in the black tea and keep on the heat for 3 min.
  - fr: Filtrez de haut dans des verres garnis du sucre.
    en: Strain from a height into glasses holding the sugar.
