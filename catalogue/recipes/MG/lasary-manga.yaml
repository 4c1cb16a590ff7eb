title: {fr: Lasary manga, en: Lasary manga}
aliases: [achard de mangue verte]
summary:
  fr: Mangue verte râpée et pimentée, inséparable des brochettes du bord de mer à Mahajanga.
  en: Grated green mango with chilli, inseparable from seafront skewers in Mahajanga.
type: side
servings: 4
minutes: 35
frequency: regional
keeps: 4
art: {vessel: bowl, plating: pool, base: salad yellow, toppings: [chilli, onion]}
ingredients:
  - 2 green_mango
  - 1 shallot
  - 2 bird_chilli optional
  - 1 tbsp vinegar
  - 0.5 tsp salt
steps:
  - fr: Pelez les mangues vertes et râpez-les jusqu’au noyau.
    en: Peel the green mangoes and grate them down to the stone.
  - fr: Faites-les dégorger 20 min avec le sel et pressez-les légèrement.
    en: Leave them with the salt for 20 min to draw out their juice, and squeeze lightly.
  - fr: Ajoutez l’échalote et les piments oiseaux hachés, puis le vinaigre.
    en: Add the chopped shallot and bird’s eye chillies, then the vinegar.
