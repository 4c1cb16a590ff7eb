title: {fr: Katogo de manioc aux haricots, en: Cassava and bean katogo}
aliases: [katogo ka muwogo]
summary:
  fr: Le katogo d’origine, manioc et haricots dans une seule marmite, mangé avant d’aller aux champs.
  en: The original katogo, cassava and beans in one pot, eaten before going to the fields.
type: main
meals: [breakfast, lunch, dinner]
servings: 4
minutes: 110
frequency: everyday
keeps: 2
goes_with: [ke-chai]
advance:
  hours: 8
  fr: Faites tremper les haricots rouges dans l’eau froide jusqu’au lendemain.
  en: Leave the kidney beans under cold water until the next day.
art: {vessel: pot, plating: pool, sauce: beans brown, toppings: [cassava]}
ingredients:
  - 200 g kidney_beans
  - 750 g cassava
  - 1 onion | haché | chopped
  - 2 tomato | hachées | chopped
  - 1.5 tbsp ghee
  - salt
steps:
  - fr: Renouvelez l’eau des haricots, faites-les bouillir fort 10 min et laissez-les cuire 45 min de plus.
    en: Change the water on the beans, boil hard for 10 min and let them cook for 45 min more.
  - fr: Pendant ce temps, pelez le manioc, ôtez sa fibre centrale, coupez-le en dés et faites-le bouillir à part 20 min. Égouttez.
    en: Meanwhile, peel and core the cassava, dice it and boil separately for 20 min. Drain.
  - fr: Ajoutez-le aux haricots, avec du liquide à hauteur, et laissez mijoter 20 min, jusqu’à ce qu’il soit tout à fait tendre.
    en: Add it to the beans, with liquid just to cover, and simmer for 20 min, until completely tender.
  - fr: Faites frire l’oignon et les tomates 7 min dans le ghee, mêlez-les à la marmite et salez.
    en: Fry the onion and tomatoes in the ghee for 7 min, stir into the pot and season.
