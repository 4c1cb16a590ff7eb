title: {fr: Okpa, en: Okpa}
aliases: [okpa di oku, Bambara nut pudding]
summary:
  fr: Pain dense et doré de pois bambara, bouilli en feuilles, vendu tout chaud aux voyageurs du matin à Enugu.
  en: A dense golden Bambara pudding boiled in leaves and sold hot to morning travellers in Enugu.
type: breakfast
meals: [breakfast, lunch]
servings: 4
minutes: 90
frequency: regional
keeps: 2
freezes: true
goes_with: [ng-ogi]
art: {vessel: leaf, plating: pile, toppings: [roll gold, parcel, chilli]}
ingredients:
  - 300 g bambara_beans | secs, ou déjà moulus | dried, or ready milled
  - 4 tbsp palm_oil
  - 1 scotch_bonnet optional
  - 600 ml water | tiède | lukewarm
  - 3 banana_leaf
  - 1 tsp salt
steps:
  - fr: Broyez les pois bambara en poudre fine et tamisez-la. Frottez-la avec l’huile de palme et du sel jusqu’à ce qu’elle soit toute jaune.
    en: Mill the Bambara beans to a fine powder and sift. Rub in the palm oil and salt until it is yellow all through.
  - fr: Ajoutez l’eau peu à peu pour obtenir une pâte liquide et lisse, puis le piment émincé.
    en: Add the water gradually for a thin, smooth batter, then the sliced Scotch bonnet.
  - fr: Ramollissez les feuilles de bananier à l’eau chaude, formez-en des poches doubles ficelées à la base, remplissez-les et nouez le haut.
    en: Soften the banana leaves in hot water, form double-layered pouches tied at the base, fill them and tie the tops.
  - fr: Plongez-les dans une eau à gros bouillons et maintenez l’ébullition 1 h. L’okpa cuit se tranche net.
    en: Lower them into hard-boiling water and keep it boiling for 1 h. Cooked okpa slices cleanly.
