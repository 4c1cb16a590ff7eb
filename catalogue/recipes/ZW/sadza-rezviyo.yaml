title: {fr: Sadza d’éleusine, en: Finger millet sadza}
aliases: [sadza rezviyo, sadza rerukweza, rapoko sadza]
summary:
  fr: Le sadza brun d’avant le maïs, au goût de noisette, préféré avec le poulet fermier et le lait caillé.
  en: The nutty brown sadza from before maize, liked best with village chicken and soured milk.
type: side
servings: 4
minutes: 25
frequency: sometimes
keeps: 0
art: {vessel: clay, plating: pool, base: ball brown}
ingredients:
  - 360 g finger_millet_flour
  - 1 l water
steps:
  - fr: Mouillez le quart de la farine d’éleusine d’un peu d’eau froide, allongez avec le reste de l’eau et faites frémir 12 min en remuant souvent.
    en: Wet a quarter of the finger millet flour with a little cold water, thin with the rest of the water and simmer for 12 min, stirring often.
  - fr: Ajoutez la farine restante très progressivement, car elle épaissit d’un coup, et battez jusqu’à ce que la pâte brille.
    en: Add the remaining flour very gradually, as it thickens suddenly, and beat until the dough shines.
  - fr: Gardez 5 min à couvert sur feu doux et servez en boules.
    en: Keep covered on low heat for 5 min and serve in rounds.
