/**
 * The keys and wording that most certificates and units share, with no one's values. Deflation refers back to this text
 * in place of spelling them out. Sealed records depend on every byte, so it never changes: a better one needs a new mark.
 */
export const DICTIONARY: Uint8Array = new TextEncoder().encode(
  `
"location":""}],"capacityKw":0,"boxId":"","port":"A"},"port":"B"},"port":""},"port":"F"},"port":"G"},"port":"H"}],
"ports":0}],"system":"heatRecovery","installedOn":"","refrigerant":"R410A","thirdMm":0,"gramsPerMetre":0},"furthestM":0,
"fromBranchM":0,"headsHeightM":0,"allowanceGrams":0,"smallestRoomM2":0,"roomHeightM":0,"mounting":"ceiling"},
"ventilation":true,"detector":true,"endBar":0,"startC":0,"endC":0,"startedAt":"","endedAt":"","strength":{"name":"",
"purpose":"tightness","psBar":null}],"psBar":0,"test":{"performed":true,"doneOn":"","signatures":{"engineer":{"strokes":
"","signer":{"id":"","category":"I"}},"witness":{"strokes":"","signedAt":""}},"wording":{"title":"Pressure test record",
"subtitle":"Air-conditioning and heat-pump pipework","summary":{"type":"Pressure test record","facts":[]},"label":
"Pressure test","value":"Pass"},{"label":"Test date","value":""},{"label":"Witnessed","value":"Yes"}],{"key":
"notCertificate","text":
"This is not the commissioning certificate, and has no certificate number. It records the pressure test alone, and does not show that the system has been evacuated, charged or started."}],
{"label":"Customer and site","failed":false,"blocks":[{"label":"Maximum allowable pressure, PS","value":""},{"label":
"Witness","value":""}]},{"label":"Section or side","value":""},{"label":"End pressure","value":""},{"label":
"Start temperature","value":""},{"label":"End temperature","value":""},{"label":"Started","value":""},{"label":"Ended",
"value":""},{"label":"Multiple of PS","value":"","working":[""]},{"label":"Change corrected for temperature","value":"",
"working":[""],"alert":false}]},{"type":"rows","title":"Strength test","rows":[{"label":"Multiple of PS","value":"",
"working":[""]}]},{"type":"rows","title":"Test 3","rows":[{"label":"Test of","value":"Tightness"},{"label":
"Multiple of PS","value":"","working":[""]}]}]}],{"key":"engineer","statement":
"I carried out this pressure test. Its readings are true to the best of my knowledge.",{"key":"witness","role":
"Witness","statement":"I witnessed this pressure test and its readings.","notes":
["The commissioning certificate will quote this record’s fingerprint."]},"labels":{"number":"Fingerprint","fingerprint":
"Not the commissioning certificate · Fingerprint","approved":"","issued":"","superseded":
"WITHDRAWN – not a valid record"}},"withdrawn":null}],"targetMicrons":0,"tripleEvacuation":true,"pulls":{"first":{"on":
"","microns":0,"brokenBar":0},"second":{"on":"","finalOn":""},"stages":{"pressure":{"doneOn":"","engineer":{"id":"",
"evacuation":{"doneOn":"","charging":{"doneOn":"","startUp":{"doneOn":"","beforeGrams":0,"afterGrams":0,"origin":
"virgin","cylinderId":null,"at":null}],"dischargeBar":0,"liquidPipeC":0,"dischargePipeC":0,"offC":0}}},{"mode":
"heating","headChecks":{"":{"level":true,"drain":true,"filter":true,"checkedBy":"","checkedOn":"","airflowM3h":0}},
"breakerAmps":0,"rcdMa":0,"cableMm2":0,"commsScreen":"earthed","rotationCorrect":true,"poweredHours":0,"modules":
{"first":{"amps":0},"module-2":{"amps":0}}},"startUp":{"testRun":"passed","warranty":{"years":0,"registerBy":""},
"leakCheckMonths":0,"nextLeakCheckOn":"",{"label":"Next leak check","value":""}]},"state":"met","title":
"Room too small",{"label":"Next leak check","value":""}],{"key":"circuit","title":"Circuit","blocks":[{"type":"circuit",
"outdoor":["branches":[{"kind":"box","lines":[""],"heads":["link":[""]}]}],"notes":
["Schematic only: pipe routes, joints and their order are not shown.",""]}]},{"key":"boxes","title":"Branch boxes",
"blocks":[{"type":"table","columns":["Branch box","Model","Serial number","Location","Ports"],{"type":"table","columns":
["Unit","","kW","Address","Box, port","On","Off","Diff."],"rows":[[""]],"dense":true,"bands":[""],"figures":[0],
"remarks":{"from":0,"rows":[{"text":""}]}}]},{"key":"job","title":"Job","blocks":[{"label":"Project","value":""},
{"label":"Order number","value":""}]}]},{"label":"Manufacturer","value":""},{"label":"Asset reference","value":""},
{"label":"Refrigerant","value":"R410A"},{"type":"table","columns":["Outdoor module","Model","Serial number","Location"],
"title":"Further outdoor modules"},{"label":"System","value":"Heat-recovery VRF"},{"label":"Capacity","value":""},
{"label":"Area served","value":""},{"label":"Installed","value":""},{"label":"Connection ratio","value":"","working":
[""]}]}]},{"label":"Height difference","value":""},{"label":"Height between heads","value":""},{"label":"Furthest run",
"value":""},{"label":"First branch to furthest head","value":""}]},{"type":"table","columns":["Pipe run","Liquid pipe",
"Gas pipe","High/low-pressure pipe","Length","Charge rate"],{"label":"Maker's allowance","value":""},{"key":"safety",
"title":"Safety","blocks":[{"label":"Smallest room","value":""},{"label":"Room height","value":""},{"label":"Mounting",
"value":"Ceiling"},{"label":"Room size (advice only)","value":"Too small","working":[""],"alert":true}]},{"type":"rows",
"title":"Safety measures","rows":[{"label":"Mechanical ventilation","value":"Yes"},{"label":"Leak detector and alarm",
"value":"Yes"}]}]},{"key":"stages","title":"Who did the work","blocks":[{"type":"table","columns":["Stage","Date",
"Engineer","F-Gas operative no."],"rows":[["Pressure test",""],["Evacuation",""],["Charging",""],["Start-up",""]]}]},
{"label":"Change corrected for temperature","value":"","working":[""]}]},{"type":"rows","title":
"Signed as its own record","rows":[{"label":"Engineer","value":"","working":[""]},{"label":"Witness","value":"",
"working":[""]},{"label":"Record fingerprint","value":""}]}]},{"label":"Maker's target","value":""},{"label":
"Triple evacuation","value":"Yes"},{"label":"Vacuum result","value":"Pass"}]},{"type":"rows","title":
"Triple evacuation","rows":[{"label":"First pull-down","value":""},{"label":"Second pull-down","value":""},{"label":
"Final pull-down date","value":""}]}]},{"label":"Leak checks","value":"","working":[]},{"label":"Next leak check",
"value":""}]}]},{"key":"gas","title":"Gas added or recovered","blocks":[{"type":"rows","title":"Gas added 1","rows":
[{"label":"Cylinder before","value":""},{"label":"Cylinder after","value":""},{"label":"Reason","value":"Installation"},
{"label":"Origin","value":"Virgin"}]},{"type":"rows","title":"Gas added 2","rows":[{"label":"Origin","value":
"Virgin"}]}]},{"key":"startUp","title":"Start-up","blocks":[{"label":"Automatic test run","value":"Passed"},{"label":
"Switch and field settings changed","value":"","long":true}]}]},{"type":"rows","title":"Run 1","rows":[{"label":
"Discharge pressure","value":""},{"label":"Liquid pipe","value":""},{"label":"Discharge pipe","value":""},{"label":
"Superheat","value":"","working":[""]},{"label":"Subcooling","value":"","working":[""]}]},{"type":"rows","title":
"Run 2","rows":[{"label":"Mode","value":"Heating"},{"label":"Subcooling","value":"","working":[""]}]}]},{"label":
"Supply","value":"Three-phase"},{"label":"L1 voltage","value":""},{"label":"L1 current","value":""},{"label":
"L2 voltage","value":""},{"label":"L2 current","value":""},{"label":"L3 voltage","value":""},{"label":"L3 current",
"value":""},{"label":"Module 1 current","value":""},{"label":"Module 2 current","value":""},{"label":"Earth continuity",
"value":""},{"label":"Phase rotation","value":"Correct"},{"label":"Powered before start","value":""}]},{"label":
"Breaker type","value":""},{"label":"Breaker rating","value":""},{"label":"RCD type","value":""},{"label":"RCD rating",
"value":""},{"label":"Supply cable","value":""},{"label":"Communication cable","value":""},{"label":"Cable screen",
"value":"Earthed"}]}]},{"key":"warranty","title":"Warranty","blocks":[{"label":"Warranty term","value":""},{"label":
"Register by","value":""},{"label":"Registration reference","value":""}]}]}],"statement":
"I carried out the work on this certificate, apart from any stage that names another engineer. Its readings and refrigerant quantities are true to the best of my knowledge.",
{"action":"pressureSigned",{"action":"issued","body":{"type":"serviceFull","status":"pending","engineerId":"",
"approvedBy":null,"rejectReason":"","corrects":null,"conflictOf":null,"updatedAt":"","customerId":"","siteId":"",
"unitId":"","customer":{"name":"","email":"","phone":""},"pressure":{"performed":false,"notPerformedReason":"",
"tightness":{"name":"","testBar":null,"durationMin":null,"dropBar":null,"passed":null,"endBar":null,"startC":null,
"endC":null,"startedAt":null,"endedAt":null,"timer":null},"gas":"","psBar":null,"witness":""},"vacuum":
{"performed":false,"notPerformedReason":"","unit":"microns","targetMicrons":null,"micronsReached":null,"holdMin":null,
"riseMicrons":null,"tripleEvacuation":false,"pulls":{"first":{"on":null,"microns":null,"brokenBar":null},"checklist":
[{"key":"isolation","label":"Safely isolated before work","answer":"done","note":""},{"key":"complaints","label":
"Complaints and fault codes checked","answer":"done","note":""},{"key":"filters","label":"Filters cleaned","answer":
"done","note":""},{"key":"coils","label":"Indoor and outdoor coils inspected","answer":"done","note":""},{"key":"drain",
"label":"Drain and pump checked","answer":"done","note":""},{"key":"fans","label":"Fans and noise checked","answer":
"done","note":""},{"key":"oil","label":"Pipework checked for oil stains and lagging","answer":"done","note":""},{"key":
"controller","label":"Controller checked","answer":"done","note":""},{"key":"air","label":"Air on and air off checked",
"answer":"done","note":""},{"key":"isolator","label":"Isolator checked","answer":"done","note":""},{"key":"label",
"label":"F-Gas label present and legible","answer":"done","note":""},{"key":"wash","label":
"Coils, fan barrel and tray washed","answer":"done","note":""},{"key":"pourTest","label":"Drain pour test","answer":
"done","note":""},{"key":"brackets","label":"Brackets checked for security and rust","answer":"done","note":""},{"key":
"terminals","label":"Electrical terminals tight","answer":"done","note":""},{"key":"electrical","label":
"Volts, amps, insulation and earth tested","answer":"done","note":""},{"key":"bothModes","label":
"Run in cooling and heating","answer":"done","note":""},{"key":"pressures","label":
"Pressures, superheat and subcooling checked","answer":"done","note":""},{"key":"sensors","label":
"Sensors, louvres and reversing valve checked","answer":"done","note":""},{"key":"safety","label":
"Safety devices and leak alarms tested","answer":"done","note":""},{"key":"ducts","label":"Ducts and grilles checked",
"answer":"done","note":""},{"key":"history","label":"Fault history reviewed","answer":"done","note":""},{"key":
"detector","label":"Leak checked with an instrument","answer":"done","note":""},{"key":"caps","label":
"Valve caps refitted","answer":"done","note":""}],"wording":{"title":"Comprehensive service certificate","subtitle":
"Air-conditioning and heat-pump equipment · F-Gas record","summary":{"type":"Comprehensive service","facts":[{"label":
"Visit","value":""},{"label":"Factory charge","value":""},{"label":"Added at installation","value":""}]}]},{"key":
"checklist","title":"Service tasks","blocks":[{"type":"checks","checks":[{"kind":"done","label":
"Safely isolated before work","value":"Done"},{"kind":"done","label":"Complaints and fault codes checked","value":
"Done"},{"kind":"done","label":"Filters cleaned","value":"Done"},{"kind":"done","label":
"Indoor and outdoor coils inspected","value":"Done"},{"kind":"done","label":"Drain and pump checked","value":"Done"},
{"kind":"done","label":"Fans and noise checked","value":"Done"},{"kind":"done","label":
"Pipework checked for oil stains and lagging","value":"Done"},{"kind":"done","label":"Controller checked","value":
"Done"},{"kind":"done","label":"Air on and air off checked","value":"Done"},{"kind":"done","label":"Isolator checked",
"value":"Done"},{"kind":"done","label":"F-Gas label present and legible","value":"Done"},{"kind":"done","label":
"Coils, fan barrel and tray washed","value":"Done"},{"kind":"done","label":"Drain pour test","value":"Done"},{"kind":
"done","label":"Brackets checked for security and rust","value":"Done"},{"kind":"done","label":
"Electrical terminals tight","value":"Done"},{"kind":"done","label":"Volts, amps, insulation and earth tested","value":
"Done"},{"kind":"done","label":"Run in cooling and heating","value":"Done"},{"kind":"done","label":
"Pressures, superheat and subcooling checked","value":"Done"},{"kind":"done","label":
"Sensors, louvres and reversing valve checked","value":"Done"},{"kind":"done","label":
"Safety devices and leak alarms tested","value":"Done"},{"kind":"done","label":"Ducts and grilles checked","value":
"Done"},{"kind":"done","label":"Fault history reviewed","value":"Done"},{"kind":"done","label":
"Leak checked with an instrument","value":"Done"},{"kind":"done","label":"Valve caps refitted","value":"Done"}]}]},
{"key":"findings","title":"Findings","blocks":[{"type":"rows","rows":[{"label":"Overall result","value":"Pass"}]}]},
{"key":"pressure","title":"Pressure test","blocks":[{"type":"rows","rows":[{"label":"Result","value":
"N/A – Not Performed"}]}]},{"key":"vacuum","title":"Vacuum test","blocks":[{"type":"rows","rows":[{"label":"Result",
"value":"N/A – Not Performed"}]}]}],{"action":"submitted","memberId":"","memberName":"","at":"","detail":"",
"fingerprint":"","hash":""}]}}"body":{"type":"commissioning","status":"draft","engineerId":"","approvedBy":null,
"rejectReason":"","corrects":null,"conflictOf":null,"updatedAt":"","customerId":null,"siteId":null,"unitId":null,
"customer":{"name":"","email":"","phone":""},"equipment":{"manufacturer":"","model":"","serial":"",
"plateUnreadable":false,"assetRef":"","location":"","modules":[],"indoorUnits":[],"system":null,"areaServed":"",
"capacityKw":null,"installedOn":null,"refrigerant":"","typedGwp":null,"factoryChargeGrams":null,
"additionalChargeGrams":null,"hermetic":false,"leakDetection":false},"visitDate":"","nextServiceDate":"",
"serviceMonths":0,"decommissioned":null,"pipework":{"runs":[],"heightDifferenceM":null,"furthestM":null,
"fromBranchM":null,"headsHeightM":null,"prechargedM":null,"allowanceGrams":null,"smallestRoomM2":null,
"roomHeightM":null,"mounting":null},"pressure":{"performed":true,"notPerformedReason":"","tightness":{"name":"",
"testBar":null,"durationMin":null,"dropBar":null,"passed":null,"endBar":null,"startC":null,"endC":null,"startedAt":null,
"endedAt":null,"timer":null},"vacuum":{"performed":true,"notPerformedReason":"","unit":"microns","targetMicrons":null,
"micronsReached":null,"holdMin":null,"riseMicrons":null,"tripleEvacuation":false,"pulls":{"first":{"on":null,
"microns":null,"brokenBar":null},"startedAt":null,"endedAt":null,"timer":null,"passed":null},"gasLines":[],"leakCheck":
{"result":null,"method":null,"location":"","cause":"","repaired":false,"repair":""},"running":[{"mode":null,
"ambientC":null,"suctionBar":null,"dischargeBar":null,"suctionPipeC":null,"liquidPipeC":null,"dischargePipeC":null,
"superheatK":null,"subcoolK":null,"air":{}}],"electrical":{"phases":0,"supply":[{"volts":null,"amps":null}],
"insulationMOhm":null,"insulationAbove":false,"earthContinuityOhm":null,"breakerType":"","breakerAmps":null,"rcdType":
"","rcdMa":null,"cableMm2":null,"commsCable":"","commsScreen":null,"rotationCorrect":null,"poweredHours":null,"modules":
{}},"checklist":[{"key":"damage","label":"Equipment free from damage","answer":null,"note":""},{"key":"fixing","label":
"Units level and securely fixed","answer":null,"note":""},{"key":"clearances","label":
"Airflow and service clearances kept","answer":null,"note":""},{"key":"pipeSupports","label":
"Pipework supported and insulated","answer":null,"note":""},{"key":"purge","label":"Nitrogen purged while brazing",
"answer":null,"note":""},{"key":"drainTest","label":"Condensate drain tested with water","answer":null,"note":""},
{"key":"valves","label":"Service valves open and capped","answer":null,"note":""},{"key":"isolatorFitted","label":
"Local isolator fitted","answer":null,"note":""},{"key":"controllerSet","label":"Controller set up","answer":null,
"note":""},{"key":"labelFitted","label":"F-Gas label completed and fitted","answer":null,"note":""},{"key":"handover",
"label":"Controls and manuals handed over","answer":null,"note":""}],"defects":"","recommendations":"","result":null,
"passReason":"","photos":[],"engineerSignature":null,"customerSignature":null,"typed":{},"copiedIn":null,"offers":[],
"snapshot":null,"audit":[{"action":"created","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":
""}]}}"body":{"manufacturer":"Daikin","model":"","serial":"","plateUnreadable":false,"assetRef":"","location":"",
"modules":[],"system":null,"areaServed":"","capacityKw":null,"installedOn":null,"refrigerant":"R32","typedGwp":null,
"factoryChargeGrams":0,"additionalChargeGrams":0,"hermetic":false,"leakDetection":false,"serviceMonths":0,"siteId":"",
"qrToken":"","importedDue":null,"booking":null,"snooze":null,"retired":null}}{"schema":0,"edits":{"":0},"body":{"type":
"commissioning","status":"issued","engineerId":"","approvedBy":"","rejectReason":"","corrects":null,"conflictOf":null,
"updatedAt":"","customerId":"","siteId":"","unitId":"","customer":{"name":"","email":"","phone":""},"site":{"address":
"","region":"GB"},"equipment":{"manufacturer":"Daikin","model":"","serial":"","plateUnreadable":false,"assetRef":"",
"location":"","modules":[],"indoorUnits":[{"id":"","model":"","serial":"","location":"","tag":"","floor":"",
"capacityKw":null,"address":"","boxId":null,"port":""}],"branchBoxes":[],"system":null,"areaServed":"",
"capacityKw":null,"installedOn":null,"refrigerant":"R32","typedGwp":null,"factoryChargeGrams":0,
"additionalChargeGrams":0,"hermetic":false,"leakDetection":false},"job":{"project":"","orderNo":""},"visitDate":"",
"nextServiceDate":"","serviceMonths":0,"decommissioned":null,"pipework":{"runs":[{"id":"","headId":null,"liquidMm":0,
"gasMm":0,"thirdMm":null,"lengthM":0,"gramsPerMetre":0}],"heightDifferenceM":0,"furthestM":null,"fromBranchM":null,
"headsHeightM":null,"prechargedM":0,"allowanceGrams":null,"smallestRoomM2":null,"roomHeightM":null,"mounting":null},
"safety":{"opening":false,"ventilation":false,"detector":false,"shutOffValves":false,"enclosed":false,"note":""},
"pressure":{"performed":true,"notPerformedReason":"","tightness":{"name":"","testBar":0,"durationMin":0,"dropBar":0,
"passed":true,"endBar":null,"startC":null,"endC":null,"startedAt":null,"endedAt":null,"timer":null},"strength":null,
"others":[],"gas":"Oxygen-free nitrogen","psBar":null,"witness":""},"pressureRecords":[],"vacuum":{"performed":true,
"notPerformedReason":"","unit":"microns","targetMicrons":null,"micronsReached":0,"holdMin":0,"riseMicrons":0,
"tripleEvacuation":false,"pulls":{"first":{"on":null,"microns":null,"brokenBar":null},"second":{"on":null,
"microns":null,"brokenBar":null},"finalOn":null},"startedAt":null,"endedAt":null,"timer":null,"passed":true},"stages":
{"pressure":{"doneOn":null,"engineer":null,"entered":null},"evacuation":{"doneOn":null,"engineer":null,"entered":null},
"charging":{"doneOn":null,"engineer":null,"entered":null},"startUp":{"doneOn":null,"engineer":null,"entered":null}},
"gasLines":[{"id":"","direction":"added","grams":0,"beforeGrams":null,"afterGrams":null,"reason":"installation",
"origin":null,"facility":{"name":"","address":"","certNo":""},"cylinderId":"","cylinderNo":"","consignmentNote":"","at":
""}],"leakCheck":{"result":"noLeak","method":"electronic","location":"","cause":"","repaired":false,"repair":""},
"running":[{"mode":"cooling","ambientC":0,"suctionBar":0,"dischargeBar":null,"suctionPipeC":0,"liquidPipeC":null,
"dischargePipeC":null,"superheatK":null,"subcoolK":null,"air":{"":{"onC":0,"offC":0}}}],"headChecks":{},"electrical":
{"phases":0,"supply":[{"volts":0,"amps":0}],"insulationMOhm":0,"insulationAbove":true,"earthContinuityOhm":0,
"breakerType":"","breakerAmps":null,"rcdType":"","rcdMa":null,"cableMm2":null,"commsCable":"","commsScreen":null,
"rotationCorrect":null,"poweredHours":null,"modules":{}},"startUp":{"testRun":null,"errorCode":"","settings":""},
"warranty":{"years":null,"reference":"","registerBy":null},"instruments":[{"name":"","serial":"","calibratedOn":""}],
"checklist":[{"key":"damage","label":"Equipment free from damage","answer":"done","note":""},{"key":"fixing","label":
"Units level and securely fixed","answer":"done","note":""},{"key":"clearances","label":
"Airflow and service clearances kept","answer":"done","note":""},{"key":"pipeSupports","label":
"Pipework supported and insulated","answer":"done","note":""},{"key":"purge","label":"Nitrogen purged while brazing",
"answer":"done","note":""},{"key":"drainTest","label":"Condensate drain tested with water","answer":"done","note":""},
{"key":"valves","label":"Service valves open and capped","answer":"done","note":""},{"key":"isolatorFitted","label":
"Local isolator fitted","answer":"done","note":""},{"key":"controllerSet","label":"Controller set up","answer":"done",
"note":""},{"key":"labelFitted","label":"F-Gas label completed and fitted","answer":"done","note":""},{"key":"handover",
"label":"Controls and manuals handed over","answer":"done","note":""}],"parts":[],"defects":"","recommendations":"",
"result":"pass","passReason":"","photos":[],"engineerSignature":{"strokes":"","width":0,"height":0,"printedName":"",
"signedAt":"","signer":{"displayName":"","fgasOperativeNo":"","category":"I","id":""}},"customerSignature":{"strokes":
"","width":0,"height":0,"printedName":"","signedAt":""},"typed":{},"copiedIn":null,"snapshot":{"templateVersion":0,
"company":{"name":"","address":"","phone":"","email":"","fgasCertNo":"","accentColour":"","footerText":"","logo":null},
"engineer":{"displayName":"","fgasOperativeNo":"","category":"I"},"fgas":{"gwp":0,"totalChargeGrams":0,"tonnesCo2e":0,
"leakCheckMonths":null,"nextLeakCheckOn":null,"recheckOn":null},"wording":{"title":"Commissioning certificate",
"subtitle":"Air-conditioning and heat-pump equipment · F-Gas record","summary":{"type":"Commissioning","facts":
[{"label":"Visit","value":""},{"label":"Engineer","value":""},{"label":"Result","value":"Pass"},{"label":"Next service",
"value":""}]},"result":{"kind":"pass","label":"Result","value":"Pass"},"glance":[{"label":"Visit date","value":""},
{"label":"Next service","value":""},{"label":"Next leak check","value":"No set interval"}],"concerns":[{"kind":"safety",
"state":"routine","title":"R32 is mildly flammable (A2L)","note":
"Keep sources of ignition away, and keep to the maker’s limits on charge and room size."}],"notices":[],"parties":
[{"label":"Customer","lines":[""]},{"label":"Site","lines":["","Great Britain"]}],"sections":[{"key":"indoor","title":
"Indoor units","blocks":[{"type":"table","columns":["Indoor unit","Model","Serial number","Location"],"rows":[[""]]}]},
{"key":"outdoor","title":"Outdoor unit","blocks":[{"type":"rows","rows":[{"label":"Manufacturer","value":"Daikin"},
{"label":"Model","value":""},{"label":"Serial number","value":""},{"label":"Location","value":""},{"label":
"Refrigerant","value":"R32"},{"label":"Factory charge","value":""}]},{"type":"rows","rows":[{"label":"System","value":
"Split"}]}]},{"key":"pipework","title":"Pipework","blocks":[{"type":"rows","rows":[{"label":"Height difference","value":
""}]},{"type":"table","columns":["Pipe run","Liquid pipe","Gas pipe","Length","Charge rate"],"rows":[[""]]}]},{"key":
"charge","title":"Additional charge","blocks":[{"type":"rows","rows":[{"label":"Pre-charged length","value":""},
{"label":"Additional charge","value":""},{"label":"Calculated","value":"","working":[""]}]}]},{"key":"pressure","title":
"Pressure test","blocks":[{"type":"rows","title":"Tightness test","rows":[{"label":"Test pressure","value":""},{"label":
"Duration","value":""},{"label":"Pressure drop","value":""},{"label":"Result","value":"Pass"}]}]},{"key":"vacuum",
"title":"Vacuum test","blocks":[{"type":"rows","rows":[{"label":"Vacuum reached","value":""},{"label":"Held for",
"value":""},{"label":"Rise while held","value":""},{"label":"Vacuum result","value":"Pass"}]}]},{"key":"fgas","title":
"F-Gas","blocks":[{"type":"rows","rows":[{"label":"Total charge","value":"","working":[""]},{"label":"GWP","value":""},
{"label":"CO₂ equivalent","value":"","working":[""]},{"label":"Leak checks","value":"No set interval","working":[]}]}]},
{"key":"gas","title":"Gas added","blocks":[{"type":"rows","rows":[{"label":"Quantity","value":""},{"label":"Cylinder",
"value":""},{"label":"Reason","value":"Installation"}]}]},{"key":"leakCheck","title":"Leak check","blocks":[{"type":
"rows","rows":[{"label":"Leak check result","value":"No leak"},{"label":"Method","value":"Electronic detector"}]}]},
{"key":"running","title":"Running data","blocks":[{"type":"rows","rows":[{"label":"Mode","value":"Cooling"},{"label":
"Ambient","value":""},{"label":"Air on","value":""},{"label":"Air off","value":""},{"label":"Suction pressure","value":
""},{"label":"Suction pipe","value":""},{"label":"Air difference","value":""},{"label":"Superheat","value":"","working":
[""]}]}]},{"key":"electrical","title":"Electrical tests","blocks":[{"type":"rows","rows":[{"label":"Supply","value":
"Single-phase"},{"label":"Supply voltage","value":""},{"label":"Running current","value":""},{"label":"Insulation",
"value":""},{"label":"Earth continuity","value":""}]}]},{"key":"instruments","title":"Instruments","blocks":[{"type":
"table","columns":["Instrument","Name","Serial number","Calibrated"],"rows":[[""]]}]},{"key":"checklist","title":
"Installation checks","blocks":[{"type":"checks","checks":[{"kind":"done","label":"Equipment free from damage","value":
"Done"},{"kind":"done","label":"Units level and securely fixed","value":"Done"},{"kind":"done","label":
"Airflow and service clearances kept","value":"Done"},{"kind":"done","label":"Pipework supported and insulated","value":
"Done"},{"kind":"done","label":"Nitrogen purged while brazing","value":"Done"},{"kind":"done","label":
"Condensate drain tested with water","value":"Done"},{"kind":"done","label":"Service valves open and capped","value":
"Done"},{"kind":"done","label":"Local isolator fitted","value":"Done"},{"kind":"done","label":"Controller set up",
"value":"Done"},{"kind":"done","label":"F-Gas label completed and fitted","value":"Done"},{"kind":"done","label":
"Controls and manuals handed over","value":"Done"}]}]},{"key":"findings","title":"Findings","blocks":[{"type":"rows",
"rows":[{"label":"Overall result","value":"Pass"},{"label":"Recommendations","value":"","long":true}]}]}],"signOff":
{"title":"Declaration and signatures","signatories":[{"key":"engineerSignature","role":"Engineer","statement":
"I carried out the work on this certificate. Its readings and refrigerant quantities are true to the best of my knowledge.",
"name":"","lines":[""]},{"key":"customerSignature","role":"Customer","statement":
"The work on this certificate has been carried out and explained to me.","name":"","lines":[""]}],"notes":
["Keep this certificate with the equipment’s F-Gas records for at least five years."]},"photos":[],"labels":{"number":
"Certificate number","fingerprint":"Fingerprint","registration":"F-Gas company certificate","approved":
"Approved by {name} on {time}.","issued":"Issued {time}.","superseded":"SUPERSEDED – replaced by {number}"}}},"audit":
[{"action":"created","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""},{"action":
"submitted","memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""},{"action":"approved",
"memberId":"","memberName":"","at":"","detail":"","fingerprint":"","hash":""}]}}
`.replace(/\n/g, ''),
);
