keep_chilli_sauce:
  questions:
    - How long does shito keep?
    - Conserver la harissa
    - Conserver la purée de piment
  fr: "Au frigo, en bocal propre, avec une cuillère sèche : 1 semaine pour une purée fraîche, 3 à 4 semaines pour un shito bien frit ou un pot du commerce ouvert. Congelez le surplus, et jetez à la moindre moisissure."
  en: "In the fridge, in a clean jar, using a dry spoon: 1 week for a fresh paste, 3 to 4 weeks for well-fried shito or an opened shop jar. Freeze the rest, and discard it at any sign of mould."

keep_ginger:
  questions:
    - Conserver le gingembre
    - Can I freeze ginger?
  fr: Entier et sec, il tient 3 semaines au frigo. Congelé, il se garde 6 mois et se râpe sans décongeler.
  en: Whole and dry, it keeps for 3 weeks in the fridge. Frozen, it keeps for 6 months and grates without thawing.

keep_garlic_paste:
  questions:
    - Keep ginger garlic paste
    - Conserver l’ail dans l’huile
    - Conserver l’ail pilé
    - Ail mixé dans l’huile en bocal
    - Conserver le gingembre mixé
    - Keep peeled garlic
  fr: "Au frigo, 4 jours au plus, ou 3 mois congelé en petites portions. Ne laissez jamais d’ail dans l’huile à température ambiante : il y a un risque de botulisme."
  en: "In the fridge for 4 days at most, or frozen in small portions for 3 months. Never leave garlic in oil at room temperature: there is a risk of botulism."

keep_coconut_milk:
  questions:
    - Conserver le lait de coco
    - Can I freeze coconut milk?
    - Keep opened coconut milk
  fr: Ouvert ou fait maison, il tient 3 jours au frigo en pot fermé, ou 2 mois au congélateur. Fouettez-le s’il se sépare.
  en: Opened or homemade, it keeps for 3 days in a closed jar in the fridge, or 2 months in the freezer. Whisk it if it separates.

keep_injera:
  questions:
    - Conserver l’injera
    - Can I freeze injera?
  fr: Refroidie et bien emballée, elle tient 2 jours dans un endroit frais, 5 au frigo ou 2 mois congelée. Jetez-la si elle moisit.
  en: Cooled and well wrapped, it keeps for 2 days somewhere cool, 5 in the fridge or 2 months frozen. Discard it if it goes mouldy.

keep_flatbread:
  questions:
    - Conserver les msemen
    - Can I freeze chapati?
    - Keep chapati
    - Congeler les msemen
    - Congeler les baghrir
    - Reheat chapati
  fr: Bien emballées, ces galettes tiennent 3 jours au frigo, ou 2 mois congelées entre des feuilles de papier. Réchauffez-les à la poêle.
  en: Well wrapped, they keep for 3 days in the fridge, or 2 months frozen between sheets of paper. Reheat them in a pan.

keep_wrapped_starch:
  questions:
    - Conserver le bâton de manioc
    - Keep kenkey
    - Congeler la chikwangue
    - Reheat kenkey
    - Réchauffer la chikwangue
  fr: Gardez-les dans leurs feuilles, 5 jours au frigo ou 3 mois au congélateur. Réchauffez 15 min à la vapeur ou à l’eau bouillante.
  en: Keep them in their leaves, for 5 days in the fridge or 3 months in the freezer. Reheat for 15 min by steaming or boiling.

keep_fermented_dough:
  questions:
    - Store raw pap
    - Keep ogi
    - Keep corn dough
    - Conserver la pâte de maïs fermentée
  fr: Au frigo, en boîte fermée, elle tient 1 semaine et continue de s’acidifier. En portions, elle se congèle 3 mois.
  en: In a closed tub in the fridge it keeps for 1 week and goes on souring. In portions, it freezes for 3 months.

keep_moin_moin:
  questions:
    - Keep moi moi
    - Can I freeze moi moi?
    - Conserver le koki
    - Freeze moi moi batter
  fr: Mettez au frigo dans les 2 h, pour 3 jours, ou congelez 2 mois. Réchauffez à cœur, à la vapeur.
  en: Refrigerate within 2 h, for 3 days, or freeze for 2 months. Steam until hot right through.

keep_pastries:
  questions:
    - Congeler les pastels
    - Can I freeze samosas?
    - Congeler les bricks
    - Freeze meat pies
    - Congeler les fatayas
    - Congeler des samoussas
    - Congeler les fatayas avant de les frire
  fr: Congelez-les à plat, puis ensachez pour 2 mois. Cuisez-les sans décongeler, à feu moyen, jusqu’à ce que le cœur soit brûlant.
  en: Freeze them flat, then bag them for up to 2 months. Cook from frozen on medium heat until piping hot inside.

keep_brick_sheets:
  questions:
    - Conserver les feuilles de brick
    - Keep filo pastry
  fr: "Refermez bien le paquet : 4 jours au frigo, ou 2 mois au congélateur. Pendant le travail, couvrez-les d’un linge à peine humide."
  en: "Reseal the pack well: 4 days in the fridge, or 2 months in the freezer. While working, cover them with a barely damp cloth."

keep_preserved_lemon:
  questions:
    - Conserver les citrons confits
    - Keep olives
  fr: "Après ouverture, gardez-les au frigo, couverts de saumure : 6 mois pour les citrons, 2 semaines pour les olives. Servez-vous avec un ustensile propre."
  en: "Once opened, keep them in the fridge under their brine: 6 months for lemons, 2 weeks for olives. Use a clean utensil."

keep_dates:
  questions:
    - Conserver les dattes
    - Keep dried fruit
  fr: "En boîte fermée : 1 mois au placard, 6 mois au frigo. Ouvrez chaque fruit pour vérifier qu’il n’a ni insecte ni moisissure."
  en: "In a closed tub: 1 month in the cupboard, 6 months in the fridge. Open each one to check for insects or mould."

keep_butter:
  questions:
    - Conserver le beurre
    - Keep ghee
    - Conserver le smen
    - Keep niter kibbeh
  fr: Le beurre tient 1 mois au frigo. Clarifié, il y tient 3 mois en bocal fermé. Jetez-le s’il moisit.
  en: Butter keeps for 1 month in the fridge. Clarified, it keeps there for 3 months in a closed jar. Discard it if it goes mouldy.

keep_cheese:
  questions:
    - Conserver le fromage
    - Keep wagashi
    - Keep tofu
  fr: "Au frigo après ouverture : 3 jours pour un fromage frais ou du tofu, 3 semaines pour un fromage dur bien emballé."
  en: "In the fridge once opened: 3 days for fresh cheese or tofu, 3 weeks for well-wrapped hard cheese."

keep_dry_snacks:
  questions:
    - Keep chin chin
    - Conserver les biscuits
    - Conserver la chebakia
    - Keep plantain chips
  fr: "Laissez refroidir complètement, puis fermez dans une boîte hermétique, au sec : 2 à 3 semaines."
  en: "Cool completely, then close in an airtight tin somewhere dry: 2 to 3 weeks."

keep_cake:
  questions:
    - Conserver un gâteau
    - Can I freeze cake?
  fr: Nature et bien emballé, il tient 3 jours, ou 3 mois congelé. Garni de crème ou de fruits frais, il va au frigo, pour 2 jours.
  en: Plain and well wrapped, it keeps for 3 days, or 3 months frozen. With cream or fresh fruit it goes in the fridge, for 2 days.

keep_salad:
  questions:
    - Conserver une salade
    - Keep kachumbari
    - Keep coleslaw
  fr: Assaisonnée, elle tient 1 jour au frigo. Pour prendre de l’avance, coupez les légumes et ne salez qu’au moment de servir.
  en: Once dressed, it keeps for 1 day in the fridge. To get ahead, cut the vegetables and salt them only when serving.

keep_dried_meat:
  questions:
    - Conserver la viande séchée
    - Keep kilishi
    - Keep biltong
    - Conserver le khlii
  fr: Gardez-la à l’abri de l’humidité. Entamée, mettez-la au frigo pour 2 semaines, ou congelez-la. Jetez-la si elle moisit ou poisse.
  en: Keep it away from damp. Once opened, refrigerate it for 2 weeks, or freeze it. Discard it if mouldy or tacky.

keep_prawns:
  questions:
    - Conserver les crevettes
    - Can I freeze prawns?
    - Keep crab
  fr: Crus, les crustacés tiennent 1 jour au plus froid du frigo ; cuits, 2 jours. Congelés bien frais, 3 mois.
  en: Raw shellfish keeps for 1 day in the coldest part of the fridge; cooked, 2 days. Frozen very fresh, 3 months.

keep_porridge:
  questions:
    - Conserver la bouillie
    - Reheat porridge
  fr: Mettez-la au frigo dans les 2 h, pour 2 jours. Réchauffez avec un peu d’eau, jusqu’à ébullition.
  en: Refrigerate it within 2 h, for 2 days. Reheat with a little water until it boils.

keep_cooked_tubers:
  questions:
    - Keep cooked yam
    - Conserver les pommes de terre cuites
    - Keep fried plantain
    - Reheat plantain
    - Reheat yam
    - Freeze cooked yam
    - Congeler l’alloco frit
  fr: Mettez au frigo dans les 2 h, pour 3 jours, ou congelez 2 mois. Réchauffez à la vapeur ce qui est bouilli, et au four ou à la poêle ce qui est frit.
  en: Refrigerate within 2 h, for 3 days, or freeze for 2 months. Reheat boiled pieces by steaming, and fried ones in the oven or a pan.

keep_lemons:
  questions:
    - Conserver les citrons
    - Keep limes
    - Freeze lemon juice
  fr: Ils tiennent 1 semaine à l’air et 3 au frigo, dans un sac. Le jus se congèle en glaçons.
  en: They keep for 1 week in the open and 3 in a bag in the fridge. The juice freezes well in an ice tray.

keep_palm_pulp:
  questions:
    - Conserver la pulpe de noix de palme
    - Freeze palm nut pulp
  fr: Fraîche ou sortie de sa boîte, elle tient 3 jours au frigo en pot fermé, ou 3 mois au congélateur.
  en: Fresh or out of its tin, it keeps for 3 days in a closed jar in the fridge, or 3 months in the freezer.

palm_oil_solid:
  questions:
    - L’huile de palme est figée
    - Palm oil is solid, is it still good?
    - Coconut oil is solid
    - Elle a figé dans le bidon
  fr: C’est normal au frais, et elle reste bonne. Posez la bouteille dans de l’eau tiède pour la faire fondre. Ne la jetez que si elle sent le rance.
  en: That is normal in the cold, and it is still good. Stand the bottle in warm water to melt it. Discard it only if it smells rancid.

cook_ahead:
  questions:
    - Préparer la sauce à l’avance
    - Can I make stew the day before?
  fr: Une sauce gagne souvent à être faite la veille. Mettez-la au frigo dans les 2 h, dans un plat peu profond, et portez-la à ébullition avant de servir. Cuisez le féculent le jour même.
  en: A stew is often better made a day ahead. Refrigerate it within 2 h in a shallow dish, and bring it to the boil before serving. Cook the starch on the day.

freeze_eggs:
  questions:
    - Congeler des œufs
    - Can I freeze eggs?
  fr: Pas dans leur coquille. Battez-les et congelez-les en petit pot, pour 3 mois ; décongelez au frigo et cuisez à cœur.
  en: Not in the shell. Beat them and freeze in a small tub for 3 months; thaw in the fridge and cook through.

keep_warm:
  questions:
    - Garder le plat au chaud
    - Keep food warm
    - Keep rice warm
    - Keep it hot for hours
    - Garder au chaud sans que ça sèche
    - Pour que ça reste chaud
    - Keep rice hot
    - Keep food hot at a party
    - Garder au chaud
    - How do I keep rice hot safely?
  fr: Gardez-le couvert au-dessus de 63 °C, sur feu très doux ou au four à 90 °C. Simplement tiède, il ne doit pas attendre plus de 2 h.
  en: Hold it covered above 63 °C, on very low heat or in an oven at 90 °C. If merely warm, it should not wait more than 2 h.

keep_mayonnaise:
  questions:
    - Conserver la mayonnaise
    - How long does mayonnaise keep?
  fr: "Faite maison, elle tient 24 h au frigo. Un pot du commerce ouvert y tient environ 1 mois : suivez l’étiquette."
  en: "Homemade, it keeps for 24 h in the fridge. An opened shop jar keeps there for about 1 month: follow the label."

keep_dessert:
  questions:
    - Conserver un dessert
    - How long does dessert keep?
    - Conserver le dégué
    - Keep thiakry
  fr: Un dessert au lait, au yaourt ou aux fruits frais va au frigo dans les 2 h et se mange sous 2 jours. Les douceurs sèches tiennent 2 semaines en boîte fermée.
  en: A dessert with milk, yoghurt or fresh fruit goes in the fridge within 2 h and is eaten within 2 days. Dry sweets keep for 2 weeks in a closed tin.
