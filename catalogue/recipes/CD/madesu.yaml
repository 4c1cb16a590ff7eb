title: {fr: Loso na madesu, en: Loso na madesu}
aliases: [madesu, madeso, riz aux haricots]
summary:
  fr: Haricots crémeux à la tomate, au laurier et à la muscade sur du riz, le repas de semaine des Kinois.
  en: Soft beans with tomato, bay and nutmeg over rice, Kinshasa’s weekday meal.
type: main
meals: [lunch, dinner]
servings: 6
minutes: 110
frequency: everyday
keeps: 3
freezes: true
starch: {side: ci-riz-blanc, dish: {fr: Madesu, en: Madesu}, alternatives: [cd-fufu-mais-manioc, cd-chikwangue]}
advance:
  hours: 8
  fr: Triez les haricots blancs et laissez-les tremper jusqu’au lendemain.
  en: Pick over the white beans and soak them until the next day.
art: {vessel: clay, plating: beside, base: rice, sauce: beans orange}
ingredients:
  - 330 g white_beans
  - 1 onion
  - 3 clove garlic
  - 1 green_pepper
  - 1 tin tomato_paste
  - 2 bay_leaf
  - 0.5 tsp nutmeg
  - 3 tbsp vegetable_oil
  - 420 g rice for_starch
  - salt
steps:
  - fr: Dans une eau fraîche, donnez aux haricots 10 min de forte ébullition, puis 1 h de cuisson douce avec le laurier.
    en: In fresh water, boil the beans hard for 10 min, then cook gently for 1 h with the bay leaves.
  - fr: Faites revenir l’oignon, l’ail et le poivron hachés 5 min dans l’huile, puis le concentré de tomate 3 min, jusqu’à ce qu’il fonce.
    en: Fry the chopped onion, garlic and green pepper in the oil for 5 min, then the tomato purée for 3 min, until it darkens.
  - fr: Versez sur les haricots à peine couverts de leur eau, ajoutez la muscade et du sel et laissez lier 20 min.
    en: Pour over the beans, barely covered by their water, add the nutmeg and salt and let it thicken for 20 min.
  - fr: Pendant ce temps, couvrez le riz d’eau salée jusqu’à une phalange au-dessus des grains et cuisez-le 18 min à feu doux. Servez-le noyé de haricots.
    en: Meanwhile, cover the rice with salted water by one finger joint and cook it for 18 min over low heat. Serve it swamped with beans.
    for_starch: true
