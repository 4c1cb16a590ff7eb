title: {fr: Bourik feuilleté à la viande, en: Libyan bureek}
aliases: [bureek muwaraq, boureek, بوريك]
summary:
  fr: Petits chaussons de viande épicée servis avec la soupe du ramadan ; une pâte feuilletée toute prête remplace ici celle de la maison.
  en: Small spiced meat turnovers served with the Ramadan soup; ready-made puff pastry stands in here for the home-made dough.
type: starter
servings: 6
minutes: 75
frequency: sometimes
occasions: [iftar]
keeps: 2
freezes: true
art: {vessel: enamel, plating: pile, toppings: [triangle gold]}
ingredients:
  - 380 g puff_pastry
  - 250 g minced_lamb
  - 1 onion | haché fin | finely chopped
  - 0.5 bunch parsley | haché | chopped
  - 2 tsp baharat | à défaut de hararat libyen | standing in for Libyan hararat
  - 1 egg | battu | beaten
  - salt
steps:
  - fr: Faites sauter l’agneau haché et l’oignon 12 min avec le baharat et du sel, jusqu’à ce que la viande soit cuite et la poêle sèche.
    en: Fry the minced lamb and onion for 12 min with the baharat and salt, until the meat is cooked and the pan dry.
  - fr: Ajoutez le persil et laissez refroidir 20 min. Préchauffez le four à 200 °C.
    en: Add the parsley and leave to cool for 20 min. Preheat the oven to 200 °C.
  - fr: Découpez la pâte feuilletée en carrés de 9 cm, déposez un peu de farce au centre, mouillez les bords d’œuf et fermez en triangles.
    en: Cut the puff pastry into 9 cm squares, put a little filling in the centre, brush the edges with egg and close into triangles.
  - fr: Dorez avec le reste d’œuf et enfournez 22 min, jusqu’à ce que les chaussons soient gonflés et bien dorés.
    en: Glaze with the remaining egg and bake for 22 min, until the turnovers are puffed and deep gold.
