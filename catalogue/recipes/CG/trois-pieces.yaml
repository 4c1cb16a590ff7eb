title: {fr: Trois pièces, en: Trois pièces}
aliases: [3 pièces]
summary:
  fr: Poisson salé, koko et pâte d’arachide, les trois pièces d’une sauce très populaire à Brazzaville.
  en: Salt fish, koko leaves and peanut butter, the three pieces of a sauce much loved in Brazzaville.
type: main
meals: [lunch, dinner]
servings: 4
minutes: 55
frequency: everyday
keeps: 2
freezes: true
starch: {side: cd-chikwangue, dish: {fr: Trois pièces, en: Trois pièces}, alternatives: [cd-fufu-de-manioc]}
advance:
  hours: 24
  fr: Laissez tremper la morue salée au frais, en renouvelant l’eau au moins deux fois.
  en: Leave the salt cod to soak in the fridge, renewing the water at least twice.
art: {vessel: enamel, plating: beside, base: sticks, sauce: creamy caramel, toppings: [fish_steak, leaves dark_green]}
ingredients:
  - 350 g salt_cod | sans arêtes | bones removed
  - 100 g eru_leaves | koko émincé | shredded koko
  - 140 g peanut_paste
  - 1 onion
  - 2 tomato
  - 2 tbsp vegetable_oil
  - 750 ml water
  - 4 cassava_stick for_starch | déjà cuits, à réchauffer à la vapeur | ready-cooked, to warm in a steamer
steps:
  - fr: Épongez la morue, coupez-la en carrés et colorez-la 6 min dans l’huile. Ajoutez l’oignon et les tomates hachés, et laissez cuire 5 min.
    en: Pat the salt cod dry, cut into squares and brown it in the oil for 6 min. Add the chopped onion and tomatoes, and cook for 5 min.
  - fr: Travaillez la pâte d’arachide avec l’eau jusqu’à ce qu’elle soit liquide, versez et faites bouillir doucement 20 min.
    en: Work the peanut butter with the water until liquid, pour it in and boil gently for 20 min.
  - fr: Ajoutez les feuilles de koko et cuisez 12 min. Elles doivent garder un peu de mâche.
    en: Add the eru leaves and cook for 12 min. They should keep a little bite.
  - fr: Pendant ce temps, réchauffez les bâtons de manioc 10 min à la vapeur, pour les servir déballés avec les trois pièces.
    en: Meanwhile, steam the cassava sticks for 10 min, to serve unwrapped with the trois pièces.
    for_starch: true
