title: {fr: Oruhere et omaere, en: Oruhere with omaere}
aliases: [omaere]
summary:
  fr: Bouillie épaisse de maïs au lait caillé et au beurre clarifié, le repas du matin des éleveurs herero.
  en: Thick maize porridge with soured milk and clarified butter, the morning meal of Herero cattle farmers.
type: breakfast
meals: [breakfast]
servings: 4
minutes: 35
frequency: regional
keeps: 1
art: {vessel: calabash, plating: pool, base: porridge white, toppings: [butter gold]}
ingredients:
  - 900 ml water
  - 220 g maize_flour
  - 1 tbsp ghee
  - 700 ml soured_milk
  - salt
steps:
  - fr: Versez la farine de maïs en pluie dans l’eau bouillante salée en tournant avec un bâton, et cuisez 20 min à feu doux.
    en: Pour the maize flour slowly into the boiling salted water, stirring with a stick, and cook over low heat for 20 min.
  - fr: Ajoutez le ghee et laissez tiédir 10 min.
    en: Add the ghee and let it cool for 10 min.
  - fr: Secouez le lait caillé pour le lisser et mélangez-le à la bouillie dans chaque écuelle.
    en: Shake the soured milk smooth and stir it into the porridge in each bowl.
